import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { formatDate } from '@/shared/i18n/format';
import { useStackNavigation } from '@/shared/navigation';
import { Row } from '@/shared/ui';
import type { Contract } from '../api';

export function TermsRow({
  contract: { projectId, createdAt },
}: {
  contract: Contract;
}) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Row
      icon={FileText}
      title={t('contracts.terms.title')}
      caption={t('contracts.terms.createdOn', { date: formatDate(createdAt) })}
      onPress={() => navigation.navigate('ContractTerms', { projectId })}
    />
  );
}
