import type { Scene } from './Scene';

export const offlineScenes: Scene[] = [];
