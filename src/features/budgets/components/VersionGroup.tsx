import { useStackNavigation } from '@/shared/navigation';
import { RowGroup, SectionTitle } from '@/shared/ui';
import type { AnyBudget } from '../labels';
import { BudgetRow } from './BudgetStatus';

/** A titled list of budgets, each of which opens. Renders nothing for an empty list. */
export function VersionGroup({
  title,
  budgets,
}: {
  title: string;
  budgets: AnyBudget[];
}) {
  const navigation = useStackNavigation();
  return (
    budgets.length > 0 && (
      <>
        <SectionTitle title={title} />
        <RowGroup>
          {budgets.map(budget => (
            <BudgetRow
              key={budget.id}
              budget={budget}
              onPress={() =>
                navigation.push('Budget', {
                  projectId: budget.projectId,
                  budgetId: budget.id,
                })
              }
            />
          ))}
        </RowGroup>
      </>
    )
  );
}
