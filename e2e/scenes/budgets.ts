import type { Scene } from './Scene';

export const budgetsScenes: Scene[] = [];
