import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { useCompany } from '@/features/companies';
import type { ScreenProps } from '@/shared/navigation';
import { Header, Notice, QueryView, Screen } from '@/shared/ui';
import { BudgetDocument } from '../components/BudgetDocument';
import { useBudget } from '../hooks/useBudgets';

export function BudgetPreviewScreen({ route }: ScreenProps<'BudgetPreview'>) {
  const { t } = useTranslation();
  const budgetQuery = useBudget(route.params.budgetId);
  const companyQuery = useCompany();
  return (
    <Screen header={<Header title={t('budgets.menu.preview')} />}>
      <QueryView query={companyQuery}>
        {company => (
          <QueryView query={budgetQuery}>
            {budget => (
              <BudgetDocument
                budget={{
                  ...budget,
                  terms:
                    budget.state === 'draft' ? company.terms : budget.terms,
                  companyName: budget.companyName ?? company.name,
                  companyTaxId: budget.companyTaxId ?? company.taxId,
                  companyAddress: budget.companyAddress ?? company.address,
                  companyPhone: budget.companyPhone ?? company.phone,
                }}
                notice={
                  <Notice
                    tone="neutral"
                    icon={EyeOff}
                    message={t('budgets.previewNotice')}
                  />
                }
              />
            )}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
