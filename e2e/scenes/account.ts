import type { Scene } from './Scene';

export const accountScenes: Scene[] = [];
