import { useTranslation } from 'react-i18next';
import { FormFallback } from '@/shared/forms/FormFallback';
import type { ScreenProps } from '@/shared/navigation';
import { Notice } from '@/shared/ui';
import { MandateForm } from '../components/MandateForm';
import { useContract } from '../hooks/useContract';

export function MandateSetupScreen({ route }: ScreenProps<'MandateSetup'>) {
  const { t } = useTranslation();
  const query = useContract(route.params.projectId);
  return query.data ? (
    <MandateForm contract={query.data} />
  ) : (
    <FormFallback title={t('contracts.mandate.setUp')} query={query}>
      <Notice message={t('contracts.empty.clientMessage')} />
    </FormFallback>
  );
}
