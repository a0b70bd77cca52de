import FilePlus from 'lucide-react-native/icons/file-plus';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { formatDate, formatMoney } from '@/shared/i18n/format';
import { type ScreenProps, useStackNavigation } from '@/shared/navigation';
import {
  Card,
  Header,
  Row,
  RowGroup,
  Screen,
  SectionTitle,
  Text,
} from '@/shared/ui';
import { HeroCard } from '@/shared/ui/HeroCard';
import type { Contract } from '../api';
import { ContractQueryView } from '../components/ContractQueryView';
import { Protections } from '../components/Protections';

function BudgetRows({
  contract: { projectId, budgets },
}: {
  contract: Contract;
}) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <RowGroup>
      {budgets.map(({ id, kind, version, title, total, approvedAt }) => (
        <Row
          key={id}
          icon={kind === 'budget' ? FileText : FilePlus}
          title={t(`contracts.terms.kinds.${kind}`, { number: version })}
          caption={[
            title,
            approvedAt &&
              t('contracts.terms.approvedOn', { date: formatDate(approvedAt) }),
          ]
            .filter(Boolean)
            .join('\n')}
          trailing={
            <Text variant="label" isTabular>
              {formatMoney(total)}
            </Text>
          }
          onPress={() =>
            navigation.navigate('Budget', { projectId, budgetId: id })
          }
        />
      ))}
    </RowGroup>
  );
}

export function ContractTermsScreen({ route }: ScreenProps<'ContractTerms'>) {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('contracts.terms.title')} />}>
      <ContractQueryView projectId={route.params.projectId}>
        {contract => (
          <>
            <HeroCard
              title={t('contracts.terms.total')}
              value={formatMoney(contract.total)}
            >
              <Text color="on-primary" className="flex-1">
                {t('contracts.terms.parties', {
                  company: contract.companyName,
                  client: contract.clientName,
                })}
              </Text>
            </HeroCard>
            <BudgetRows contract={contract} />
            <SectionTitle title={t('contracts.terms.protection')} />
            <Protections />
            {!!contract.terms && (
              <>
                <SectionTitle title={t('contracts.terms.companyTerms')} />
                <Card>
                  <Text selectable>{contract.terms}</Text>
                </Card>
              </>
            )}
          </>
        )}
      </ContractQueryView>
    </Screen>
  );
}
