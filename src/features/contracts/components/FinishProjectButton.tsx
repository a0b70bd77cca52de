import { useTranslation } from 'react-i18next';
import { useProjectStatusChange } from '@/features/projects';
import { Button, ConnectionHint } from '@/shared/ui';

export function FinishProjectButton({ projectId }: { projectId: string }) {
  const { t } = useTranslation();
  const { changeStatus, isChanging } = useProjectStatusChange(projectId);
  return (
    <>
      <Button
        isCompact
        needsConnection
        label={t('projects.actions.finish.label')}
        isLoading={isChanging}
        onPress={() => changeStatus('finish')}
      />
      <ConnectionHint />
    </>
  );
}
