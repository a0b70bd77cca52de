import type { Scene } from './Scene';

export const reportsScenes: Scene[] = [];
