import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { formatMoney } from '@/shared/i18n/format';
import { useStackNavigation } from '@/shared/navigation';
import { CardsSkeleton, EmptyState, QueryView } from '@/shared/ui';
import { useContractBasis } from '../hooks/useContract';
import { Protections } from './Protections';

/** The contractor's next step towards a contract. */
export function ContractProposal({ projectId }: { projectId: string }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <QueryView
      query={useContractBasis(projectId)}
      skeleton={<CardsSkeleton count={2} />}
      isInline
    >
      {({ approvedTotal }) => (
        <>
          {approvedTotal === null ? (
            <EmptyState
              icon={FileText}
              title={t('contracts.empty.title')}
              message={t('contracts.empty.needsBudget')}
              action={{
                label: t('contracts.empty.openBudget'),
                variant: 'secondary',
                onPress: () =>
                  navigation.popTo('ProjectDetail', {
                    projectId,
                    tab: 'budget',
                  }),
              }}
            />
          ) : (
            <EmptyState
              icon={ShieldCheck}
              title={t('contracts.empty.readyTitle')}
              message={t('contracts.empty.readyMessage', {
                total: formatMoney(approvedTotal),
              })}
              action={{
                label: t('contracts.empty.create'),
                onPress: () =>
                  navigation.navigate('MilestonePlan', { projectId }),
              }}
            />
          )}
          <Protections />
        </>
      )}
    </QueryView>
  );
}
