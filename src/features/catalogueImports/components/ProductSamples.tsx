import { useTranslation } from 'react-i18next';
import { formatMoney, formatPercent, formatUnit } from '@/shared/i18n/format';
import { Row, RowGroup, SectionTitle, Text } from '@/shared/ui';
import type { ImportSummary } from '../api';

type Props = { title: string; products: ImportSummary['examples'] };

function ImportedProducts({ title, products }: Props) {
  const { t } = useTranslation();
  return (
    products.length > 0 && (
      <>
        <SectionTitle title={title} />
        <RowGroup>
          {products.map(({ price, previousPrice, ...product }) => (
            <Row
              key={product.line}
              title={product.name}
              caption={t('catalogueImports.summary.product', {
                supplier: product.supplierName,
                sku: product.sku,
                price: formatMoney(product.listPrice),
                discount: formatPercent(product.discountPct),
              })}
              trailing={
                <>
                  {previousPrice !== null && previousPrice !== price && (
                    <Text variant="caption" isTabular>
                      {t('catalogueImports.summary.previousPrice', {
                        price: formatMoney(previousPrice),
                      })}
                    </Text>
                  )}
                  <Text variant="label" isTabular>
                    {formatMoney(price)}
                    <Text variant="caption">/{formatUnit(product.unit)}</Text>
                  </Text>
                </>
              }
            />
          ))}
        </RowGroup>
      </>
    )
  );
}

export function ProductSamples({ summary }: { summary: ImportSummary }) {
  const { t } = useTranslation();
  return (
    <>
      <ImportedProducts
        title={t('catalogueImports.summary.priceMoves', {
          total: summary.priceMoveCount,
        })}
        products={summary.priceMoves}
      />
      <ImportedProducts
        title={t('catalogueImports.summary.examples')}
        products={summary.examples}
      />
    </>
  );
}
