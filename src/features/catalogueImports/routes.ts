import type { ScreenDefinition } from '@/shared/navigation';

export const catalogueImportsScreens: ScreenDefinition[] = [];
