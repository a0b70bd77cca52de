import type { ScreenDefinition } from '@/shared/navigation';

export const dashboardScreens: ScreenDefinition[] = [];
