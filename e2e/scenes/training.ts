import type { Scene } from './Scene';

export const trainingScenes: Scene[] = [];
