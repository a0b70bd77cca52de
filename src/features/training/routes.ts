import type { ScreenDefinition } from '@/shared/navigation';
import type { Course } from './api';
import { CourseFormScreen } from './screens/CourseFormScreen';
import { CourseProductsScreen } from './screens/CourseProductsScreen';
import { CourseScreen } from './screens/CourseScreen';
import { LessonFormScreen } from './screens/LessonFormScreen';
import { LessonScreen } from './screens/LessonScreen';
import { OperatorCourseScreen } from './screens/OperatorCourseScreen';
import { TrainingScreen } from './screens/TrainingScreen';

declare module '@/shared/navigation' {
  interface StackRoutes {
    Training: undefined;
    Course: { courseId: string };
    CourseProducts: { courseId: string };
    Lesson: { lessonId: string };
    OperatorCourse: { courseId: string };
    CourseForm: { course: Course } | undefined;
    LessonForm: { courseId: string; lessonId?: string };
  }
}

export const trainingScreens: ScreenDefinition[] = [
  { name: 'Training', component: TrainingScreen, audiences: ['contractor'] },
  { name: 'Course', component: CourseScreen, audiences: ['contractor'] },
  {
    name: 'CourseProducts',
    component: CourseProductsScreen,
    audiences: ['contractor'],
  },
  { name: 'Lesson', component: LessonScreen, audiences: ['contractor'] },
  {
    name: 'OperatorCourse',
    component: OperatorCourseScreen,
    audiences: ['operator'],
  },
  {
    name: 'CourseForm',
    component: CourseFormScreen,
    audiences: ['operator'],
    isModal: true,
  },
  {
    name: 'LessonForm',
    component: LessonFormScreen,
    audiences: ['operator'],
    isModal: true,
  },
];
