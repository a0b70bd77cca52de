import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { InviteSheet, isProjectOpen, useProject } from '@/features/projects';
import { Notice } from '@/shared/ui';

/** Renders nothing once a client has access to the project. */
export function InviteNotice({ projectId }: { projectId: string }) {
  const { t } = useTranslation();
  const project = useProject(projectId).data;
  const [isInviting, setIsInviting] = useState(false);
  return (
    <>
      {project?.memberCount === 0 && isProjectOpen(project) && (
        <Notice
          icon={UserPlus}
          message={t('contracts.inviteClient', { name: project.clientName })}
          onPress={() => setIsInviting(true)}
        />
      )}
      {isInviting && (
        <InviteSheet
          projectId={projectId}
          onClose={() => setIsInviting(false)}
        />
      )}
    </>
  );
}
