import type { Scene } from './Scene';

export const messagesScenes: Scene[] = [];
