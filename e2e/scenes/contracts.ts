import type { Scene } from './Scene';

export const contractsScenes: Scene[] = [];
