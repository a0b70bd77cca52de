import { useTranslation } from 'react-i18next';
import { formatMoney } from '@/shared/i18n/format';
import { Notice, Row, RowGroup, Text } from '@/shared/ui';
import type { Contract } from '../api';
import { listAuthorisedMilestones } from '../domain/milestones';

/** The milestones that the mandate debits once it is active. Renders nothing if there are none. */
export function AuthorisedAmounts({ contract }: { contract: Contract }) {
  const { t } = useTranslation();
  const milestones = listAuthorisedMilestones(contract);
  return (
    milestones.length > 0 && (
      <>
        <Notice tone="warning" message={t('contracts.mandate.willCollect')} />
        <RowGroup>
          {milestones.map(({ id, title, debitAmount }) => (
            <Row
              key={id}
              title={title}
              trailing={
                <Text variant="label" isTabular>
                  {formatMoney(debitAmount)}
                </Text>
              }
            />
          ))}
        </RowGroup>
      </>
    )
  );
}
