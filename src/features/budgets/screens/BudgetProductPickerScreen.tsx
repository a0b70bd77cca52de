import { useTranslation } from 'react-i18next';
import { ProductPicker } from '@/features/catalogue';
import { joinCaption } from '@/shared/i18n/joinCaption';
import { type ScreenProps, useStackNavigation } from '@/shared/navigation';
import { appendLines } from '../domain/lineEdits';
import { createProductLine } from '../domain/newLines';
import { useBudget } from '../hooks/useBudgets';
import { useDraftWriter } from '../hooks/useDraftWriter';
import { getBudgetName } from '../labels';

export function BudgetProductPickerScreen({
  route,
}: ScreenProps<'BudgetProductPicker'>) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { budgetId, ...lineDefaults } = route.params;
  const budget = useBudget(budgetId).data;
  const { saveLines } = useDraftWriter(budgetId);
  return (
    <ProductPicker
      title={t('budgets.editor.addProduct')}
      subtitle={joinCaption([
        budget && getBudgetName(budget),
        lineDefaults.chapter,
      ])}
      onDone={async selections => {
        const newLines = selections.map(({ product, qty }) =>
          createProductLine(product, qty, lineDefaults),
        );
        await saveLines(lines => appendLines(lines, newLines));
        navigation.goBack();
      }}
      onClose={navigation.goBack}
    />
  );
}
