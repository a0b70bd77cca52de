import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatPhone } from '@/shared/domain/phone';
import { formatMoney } from '@/shared/i18n/format';
import { joinCaption } from '@/shared/i18n/joinCaption';
import { Avatar, Card, Text } from '@/shared/ui';
import type { PortalBudget } from '../domain/types';
import { useOutline } from '../hooks/useOutline';
import { getBudgetName } from '../labels';
import { LineList } from './LineList';
import { LineRow } from './LineRow';
import { Terms } from './Terms';
import { Totals } from './Totals';

type DocumentContent = Pick<
  PortalBudget,
  | 'kind'
  | 'version'
  | 'title'
  | 'total'
  | 'lines'
  | 'terms'
  | 'companyName'
  | 'companyTaxId'
  | 'companyAddress'
  | 'companyPhone'
>;

type Props = PropsWithChildren<{
  budget: DocumentContent;
  pill?: ReactNode;
  notice?: ReactNode;
  onRefresh?: () => Promise<unknown>;
}>;

/** A budget as the client reads it. `children` follow the terms. */
export function BudgetDocument({
  budget,
  pill,
  notice,
  onRefresh,
  children,
}: Props) {
  const { t } = useTranslation();
  const outline = useOutline(budget.lines);
  const { companyName, companyTaxId, companyAddress, companyPhone } = budget;
  return (
    <LineList
      lines={budget.lines}
      outline={outline}
      onRefresh={onRefresh}
      renderLine={line => <LineRow line={line} />}
      header={
        <>
          <Card>
            <View>
              <View className="flex-row items-center justify-between gap-3">
                <Text variant="overline" className="shrink">
                  {joinCaption([getBudgetName(budget), budget.title])}
                </Text>
                {pill}
              </View>
              <Text variant="hero" numberOfLines={1} adjustsFontSizeToFit>
                {formatMoney(budget.total)}
              </Text>
              <Text variant="caption">{t('budgets.totals.vatIncluded')}</Text>
            </View>
            <View className="flex-row items-center gap-3 border-t border-border pt-3">
              <Avatar name={companyName} />
              <View className="flex-1">
                <Text variant="label">{companyName}</Text>
                <Text variant="caption">
                  {joinCaption([
                    companyTaxId,
                    companyPhone && formatPhone(companyPhone),
                  ])}
                </Text>
                {!!companyAddress && (
                  <Text variant="caption">{companyAddress}</Text>
                )}
              </View>
            </View>
          </Card>
          {notice}
        </>
      }
      footer={
        <>
          <Card>
            <Totals lines={budget.lines} />
          </Card>
          <Terms text={budget.terms} />
          {children}
        </>
      }
    />
  );
}
