import { useMutation } from '@tanstack/react-query';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDate } from '@/shared/i18n/format';
import { getErrorMessage, type Schemas } from '@/shared/infrastructure/api';
import { useIsPendingCreation } from '@/shared/infrastructure/queue';
import { useDeviceServices } from '@/shared/ports';
import {
  Button,
  ConnectionHint,
  Notice,
  Sheet,
  Text,
  useCopyText,
} from '@/shared/ui';
import { createInvite } from '../api';
import { useProject } from '../hooks/useProjects';
import { MemberList } from './MemberList';

type InviteCodeProps = {
  invite: Schemas['InviteResponse'];
  projectName: string;
};

function InviteCode({ invite, projectName }: InviteCodeProps) {
  const { t } = useTranslation();
  const { shareSheet } = useDeviceServices();
  const copyText = useCopyText();
  const { code, downloadUrl, expiresAt } = invite;
  const share = useMutation({
    mutationFn: () =>
      shareSheet.shareText(
        t('projects.invite.shareText', { projectName, code, downloadUrl }),
      ),
  });

  return (
    <>
      <View className="items-center gap-1 rounded-2xl bg-muted py-5">
        <Text
          variant="hero"
          selectable
          testID="invite-code"
          style={{ letterSpacing: 3 }}
        >
          {code.slice(0, 4)} {code.slice(4)}
        </Text>
        <Text variant="caption">
          {t('projects.invite.validity', { date: formatDate(expiresAt) })}
        </Text>
      </View>
      <View className="flex-row gap-3">
        <Button
          label={t('common.copy')}
          icon={Copy}
          variant="secondary"
          onPress={() => copyText(code)}
          className="flex-1"
        />
        <Button
          label={t('common.share')}
          icon={Share2}
          onPress={share.mutate}
          className="flex-1"
        />
      </View>
    </>
  );
}

type Props = { projectId: string; onClose: () => void };

/** Creates an invite code, and lists who already has access. */
export function InviteSheet({ projectId, onClose }: Props) {
  const { t } = useTranslation();
  const project = useProject(projectId).data;
  const isProjectPending = useIsPendingCreation(projectId);
  const invite = useMutation({
    mutationFn: () => createInvite(projectId),
    onError: undefined,
  });

  return (
    <Sheet
      title={t('projects.invite.title')}
      subtitle={project?.name}
      onClose={onClose}
    >
      <Text color="muted-foreground">{t('projects.invite.explanation')}</Text>
      {!!project?.memberCount && <MemberList projectId={projectId} />}
      {invite.error && (
        <Notice tone="destructive" message={getErrorMessage(invite.error)} />
      )}
      {invite.data ? (
        <InviteCode invite={invite.data} projectName={project?.name ?? ''} />
      ) : (
        <>
          <ConnectionHint />
          <Button
            label={t('projects.invite.create')}
            icon={Ticket}
            needsConnection
            isDisabled={isProjectPending}
            isLoading={invite.isPending}
            onPress={invite.mutate}
          />
        </>
      )}
    </Sheet>
  );
}
