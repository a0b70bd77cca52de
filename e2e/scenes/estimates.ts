import type { Scene } from './Scene';

export const estimatesScenes: Scene[] = [];
