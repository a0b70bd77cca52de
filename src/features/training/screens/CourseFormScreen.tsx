import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PhotoField } from '@/features/media';
import { FormScreen, FormTextField } from '@/shared/forms';
import type { ScreenProps } from '@/shared/navigation';
import { useCourseForm } from '../hooks/useCourseForm';

export function CourseFormScreen({ route }: ScreenProps<'CourseForm'>) {
  const { t } = useTranslation();
  const course = route.params?.course;
  const controller = useCourseForm(course);
  const { form } = controller;
  const cover = useController({ control: form.control, name: 'cover' }).field;

  return (
    <FormScreen
      controller={controller}
      title={t(
        course ? 'training.operator.editCourse' : 'training.operator.newCourse',
      )}
      submitLabel={t('training.form.saveCourse')}
      needsConnection
    >
      <FormTextField
        form={form}
        name="title"
        label={t('training.form.title')}
        hint={t('training.form.courseTitleHint')}
        nextField="summary"
      />
      <FormTextField
        form={form}
        name="summary"
        label={t('training.form.summary')}
        isOptional
        multiline
      />
      <PhotoField
        label={t('training.form.cover')}
        isOptional
        value={cover.value}
        onChange={cover.onChange}
      />
    </FormScreen>
  );
}
