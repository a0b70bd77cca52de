import type { ScreenDefinition } from '@/shared/navigation';

declare module '@/shared/navigation' {
  interface StackRoutes {
    Training: undefined;
    Course: { courseId: string };
    Lesson: { lessonId: string };
  }
}

export const trainingScreens: ScreenDefinition[] = [];
