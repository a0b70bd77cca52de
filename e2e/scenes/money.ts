import type { Scene } from './Scene';

export const moneyScenes: Scene[] = [];
