import type { Scene } from './Scene';

export const catalogueScenes: Scene[] = [];
