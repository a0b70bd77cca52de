import Eye from 'lucide-react-native/icons/eye';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MediaListField } from '@/features/media';
import { FormScreen, FormTextField } from '@/shared/forms';
import { IconButton, RowGroup, Sheet, SwitchRow, Text } from '@/shared/ui';
import type { Lesson } from '../api';
import { useLessonForm } from '../hooks/useLessonForm';
import { LessonBody } from './LessonBody';

const MAX_IMAGE_COUNT = 10;
const BODY_MIN_HEIGHT = 180;

type Props = { courseId: string; lesson?: Lesson };

export function LessonForm({ courseId, lesson }: Props) {
  const { t } = useTranslation();
  const controller = useLessonForm(courseId, lesson);
  const { form } = controller;
  const { control } = form;
  const images = useController({ control, name: 'images' }).field;
  const videos = useController({ control, name: 'videos' }).field;
  const isPublished = useController({ control, name: 'isPublished' }).field;
  const [previewBody, setPreviewBody] = useState<string | null>(null);

  return (
    <FormScreen
      controller={controller}
      title={t(
        lesson ? 'training.operator.editLesson' : 'training.operator.newLesson',
      )}
      action={
        <IconButton
          icon={Eye}
          label={t('training.form.preview')}
          onPress={() => setPreviewBody(form.getValues('body').trim())}
        />
      }
      submitLabel={t(
        isPublished.value
          ? 'training.form.saveAndPublish'
          : 'training.form.saveDraft',
      )}
      needsConnection
    >
      <FormTextField
        form={form}
        name="title"
        label={t('training.form.title')}
        nextField="body"
      />
      <FormTextField
        form={form}
        name="body"
        label={t('training.form.body')}
        hint={t('training.form.bodyHint')}
        multiline
        style={{ minHeight: BODY_MIN_HEIGHT }}
      />
      <MediaListField
        kind="photo"
        label={t('training.form.photos')}
        isOptional
        maxCount={MAX_IMAGE_COUNT}
        value={images.value}
        onChange={images.onChange}
      />
      <MediaListField
        kind="video"
        label={t('training.video')}
        isOptional
        maxCount={1}
        value={videos.value}
        onChange={videos.onChange}
      />
      <RowGroup>
        <SwitchRow
          title={t('training.form.isPublished')}
          caption={t('training.form.publishedCaption')}
          value={isPublished.value}
          onChange={isPublished.onChange}
        />
      </RowGroup>
      {previewBody !== null && (
        <Sheet
          title={t('training.form.preview')}
          onClose={() => setPreviewBody(null)}
        >
          {previewBody ? (
            <LessonBody body={previewBody} />
          ) : (
            <Text color="muted-foreground">
              {t('training.form.nothingToPreview')}
            </Text>
          )}
        </Sheet>
      )}
    </FormScreen>
  );
}
