import { useTranslation } from 'react-i18next';
import { FormFallback } from '@/shared/forms/FormFallback';
import type { ScreenProps } from '@/shared/navigation';
import { Notice } from '@/shared/ui';
import { MilestonePlanEditor } from '../components/MilestonePlanEditor';
import { useContract, useContractBasis } from '../hooks/useContract';

export function MilestonePlanScreen({ route }: ScreenProps<'MilestonePlan'>) {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const contractQuery = useContract(projectId);
  const basisQuery = useContractBasis(projectId);
  const contract = contractQuery.data;
  const total = contract?.total ?? basisQuery.data?.approvedTotal;

  if (contract === undefined || !total) {
    return (
      <FormFallback
        title={t('contracts.milestones')}
        query={contract === undefined ? contractQuery : basisQuery}
      >
        <Notice message={t('contracts.empty.needsBudget')} />
      </FormFallback>
    );
  }
  return (
    <MilestonePlanEditor
      projectId={projectId}
      contract={contract}
      total={total}
      depositTotal={basisQuery.data?.depositTotal ?? '0'}
    />
  );
}
