import { useMutation, useQuery } from '@tanstack/react-query';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/shared/infrastructure/api';
import { queryKeys, useIsOnline } from '@/shared/infrastructure/query';
import {
  Avatar,
  IconButton,
  QueryView,
  Row,
  RowGroup,
  RowsSkeleton,
  SectionTitle,
  showToast,
  useConfirm,
} from '@/shared/ui';
import { fetchMembers, removeMember } from '../api';

export function MemberList({ projectId }: { projectId: string }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const query = useQuery({
    queryKey: queryKeys.members.list(projectId),
    queryFn: () => fetchMembers(projectId),
  });
  const removal = useMutation({
    mutationFn: (userId: string) => removeMember(projectId, userId),
    meta: { changes: 'projects' },
    onSuccess: () => showToast(t('projects.members.removed')),
  });

  async function confirmRemoval({ userId, name }: Schemas['MemberResponse']) {
    const isConfirmed = await confirm({
      title: t('projects.members.removeTitle', { name }),
      message: t('projects.members.removeMessage'),
      confirmLabel: t('projects.members.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      removal.mutate(userId);
    }
  }

  return (
    <>
      <SectionTitle title={t('projects.members.title')} />
      <QueryView query={query} isInline skeleton={<RowsSkeleton count={1} />}>
        {members => (
          <RowGroup>
            {members.map(member => (
              <Row
                key={member.userId}
                leading={<Avatar name={member.name} />}
                title={member.name}
                caption={member.email}
                trailing={
                  <IconButton
                    icon={UserX}
                    variant="subtle"
                    label={t('projects.members.removeLabel', {
                      name: member.name,
                    })}
                    isDisabled={!isOnline || removal.isPending}
                    onPress={() => confirmRemoval(member)}
                  />
                }
              />
            ))}
          </RowGroup>
        )}
      </QueryView>
    </>
  );
}
