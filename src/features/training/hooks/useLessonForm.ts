import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { type FormMedia, useUploadMedia } from '@/features/media';
import { createRequiredTextSchema, useZodForm } from '@/shared/forms';
import { api } from '@/shared/infrastructure/api';
import { invalidateTopics } from '@/shared/infrastructure/query';
import { useStackNavigation } from '@/shared/navigation';
import { showToast } from '@/shared/ui';
import type { Lesson } from '../api';

const BODY_MAX_LENGTH = 20_000;

const lessonSchema = z.object({
  title: createRequiredTextSchema(),
  body: createRequiredTextSchema(BODY_MAX_LENGTH),
  images: z.custom<FormMedia[]>(),
  videos: z.custom<FormMedia[]>(),
  isPublished: z.boolean(),
});

/** Edits `lesson`, or appends one to the course. */
export function useLessonForm(courseId: string, lesson: Lesson | undefined) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const queryClient = useQueryClient();
  const uploadMedia = useUploadMedia('lesson');
  // The same for every attempt, so that saving again after a timeout adds no second lesson.
  const [newLessonId] = useState(() => createUuid());
  const defaultValues = {
    title: lesson?.title ?? '',
    body: lesson?.body ?? '',
    images: lesson?.images ?? [],
    videos: lesson?.video ? [lesson.video] : [],
    isPublished: lesson?.isPublished ?? false,
  };

  return useZodForm(
    lessonSchema,
    defaultValues,
    async ({ images, videos, ...fields }) => {
      const imageIds = (await uploadMedia(images)).map(({ id }) => id);
      const [video] = await uploadMedia(videos);
      const body = { ...fields, imageIds, videoId: video?.id ?? null };
      await (lesson
        ? api.put('/operator/lessons/{lesson_id}', {
            path: { lesson_id: lesson.id },
            body,
          })
        : api.post('/operator/courses/{course_id}/lessons', {
            path: { course_id: courseId },
            body: { ...body, id: newLessonId },
          }));
      await invalidateTopics(queryClient, ['training']);
      showToast(
        t(
          fields.isPublished
            ? 'training.operator.lessonPublished'
            : 'training.operator.draftSaved',
        ),
      );
      navigation.goBack();
    },
  );
}
