import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MediaListField } from '@/features/media';
import {
  type Project,
  ProjectPickerSheet,
  useProjects,
} from '@/features/projects';
import { FormScreen, FormTextField } from '@/shared/forms';
import { FormFallback } from '@/shared/forms/FormFallback';
import { type ScreenProps, useStackNavigation } from '@/shared/navigation';
import { Notice, PickerField } from '@/shared/ui';
import { ProgressField } from '../components/ProgressField';
import { MAX_MEDIA_COUNT, useReportForm } from '../hooks/useReportForm';

type Props = ScreenProps<'ReportComposer'>;

function ReportForm({ route, projects }: Props & { projects: Project[] }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const canChooseProject = !route.params.projectId;
  const [isPickingProject, setIsPickingProject] = useState(false);
  const { controller, selectProject } = useReportForm({
    ...route.params,
    projects,
    onQueued({ projectId }) {
      if (canChooseProject) {
        navigation.replace('ProjectDetail', { projectId, tab: 'reports' });
      } else {
        navigation.goBack();
      }
    },
  });
  const { form } = controller;
  const { control } = form;
  const projectId = useController({ control, name: 'projectId' });
  const percent = useController({ control, name: 'percentComplete' });
  const media = useController({
    control,
    name: 'media',
    rules: { deps: 'text' },
  }).field;
  const project = projects.find(({ id }) => id === projectId.field.value);

  return (
    <FormScreen
      controller={controller}
      title={t(route.params.reportId ? 'reports.edit' : 'reports.new')}
      subtitle={canChooseProject ? undefined : project?.name}
      submitLabel={t('reports.form.publish')}
    >
      {canChooseProject && (
        <PickerField
          label={t('reports.form.project')}
          icon={ChevronDown}
          value={project?.name}
          error={projectId.fieldState.error?.message}
          onPress={() => setIsPickingProject(true)}
        />
      )}
      <FormTextField
        form={form}
        name="text"
        multiline
        label={t('reports.form.text')}
        placeholder={t('reports.form.textPlaceholder')}
      />
      <ProgressField
        value={percent.field.value}
        error={percent.fieldState.error?.message}
        onChange={percent.field.onChange}
      />
      <MediaListField
        kind="any"
        label={t('reports.form.media', {
          count: media.value.length,
          limit: MAX_MEDIA_COUNT,
        })}
        maxCount={MAX_MEDIA_COUNT}
        value={media.value}
        onChange={media.onChange}
      />
      {project && (
        <Notice
          tone="neutral"
          message={t(
            project.memberCount > 0
              ? 'reports.form.clientNotified'
              : 'reports.form.clientNotInvited',
            { name: project.clientName },
          )}
        />
      )}
      {isPickingProject && (
        <ProjectPickerSheet
          onClose={() => setIsPickingProject(false)}
          onPick={pickedProject => {
            selectProject(pickedProject);
            setIsPickingProject(false);
          }}
        />
      )}
    </FormScreen>
  );
}

/** The form starts from the project's progress, so it waits for the projects. */
export function ReportComposerScreen({ route }: Props) {
  const { t } = useTranslation();
  const query = useProjects();
  return query.data ? (
    <ReportForm route={route} projects={query.data} />
  ) : (
    <FormFallback title={t('reports.new')} query={query} />
  );
}
