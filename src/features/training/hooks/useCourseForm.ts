import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { type FormMedia, useUploadMedia } from '@/features/media';
import {
  createRequiredTextSchema,
  createTextSchema,
  SHORT_TEXT_MAX_LENGTH,
  useZodForm,
} from '@/shared/forms';
import { api } from '@/shared/infrastructure/api';
import { invalidateTopics } from '@/shared/infrastructure/query';
import { useStackNavigation } from '@/shared/navigation';
import { showToast } from '@/shared/ui';
import type { Course } from '../api';

const courseSchema = z.object({
  title: createRequiredTextSchema(),
  summary: createTextSchema(SHORT_TEXT_MAX_LENGTH),
  cover: z.custom<FormMedia>().nullable(),
});

/** Edits `course`, or creates one and opens it. */
export function useCourseForm(course: Course | undefined) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const queryClient = useQueryClient();
  const uploadMedia = useUploadMedia('lesson');
  const { title = '', summary = '', cover = null } = course ?? {};

  return useZodForm(courseSchema, { title, summary, cover }, async values => {
    const [storedCover] = await uploadMedia(values.cover ? [values.cover] : []);
    const body = {
      title: values.title,
      summary: values.summary,
      coverId: storedCover?.id ?? null,
    };
    const { id } = course
      ? await api.put('/operator/courses/{course_id}', {
          path: { course_id: course.id },
          body,
        })
      : await api.post('/operator/courses', { body });
    await invalidateTopics(queryClient, ['training']);
    showToast(t('training.operator.courseSaved'));
    navigation.popTo('OperatorCourse', { courseId: id });
  });
}
