import { useQueryClient } from '@tanstack/react-query';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { invalidateTopics } from '@/shared/infrastructure/query';
import {
  CardsSkeleton,
  EmptyState,
  QueryView,
  RowsSkeleton,
  ScrollContent,
} from '@/shared/ui';
import type { Contract } from '../api';
import { useContract } from '../hooks/useContract';

type Props = {
  projectId: string;
  /** Shown if the project has no contract. */
  emptyState?: ReactNode;
  renderFooter?: (contract: Contract) => ReactNode;
  children: (contract: Contract) => ReactNode;
};

/** The scrolling body of a screen about a contract, with its loading, error and empty states. */
export function ContractQueryView({
  projectId,
  emptyState,
  renderFooter,
  children,
}: Props) {
  const { t } = useTranslation();
  const query = useContract(projectId);
  const queryClient = useQueryClient();
  const skeleton = (
    <>
      <CardsSkeleton count={1} />
      <RowsSkeleton count={3} />
    </>
  );
  const defaultEmptyState = (
    <EmptyState
      icon={FileText}
      title={t('contracts.empty.title')}
      message={t('contracts.empty.clientMessage')}
    />
  );
  return (
    <QueryView query={query} skeleton={skeleton}>
      {contract => (
        <>
          <ScrollContent
            onRefresh={() => invalidateTopics(queryClient, ['contracts'])}
          >
            {contract ? children(contract) : (emptyState ?? defaultEmptyState)}
          </ScrollContent>
          {contract && renderFooter?.(contract)}
        </>
      )}
    </QueryView>
  );
}
