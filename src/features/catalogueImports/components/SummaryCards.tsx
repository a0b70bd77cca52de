import Heading from 'lucide-react-native/icons/heading';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { formatDecimal } from '@/shared/i18n/format';
import { useStackNavigation } from '@/shared/navigation';
import { Figure, Row, RowGroup } from '@/shared/ui';
import { HeroCard } from '@/shared/ui/HeroCard';
import type { ImportSummary } from '../api';

type Props = { importId: string; summary: ImportSummary; title: string };

/** What an import will do or did, with links to the rows that it leaves out. */
export function SummaryCards({ importId, summary, title }: Props) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { errorCount, headingCount, newSuppliers } = summary;
  const productCount =
    summary.addedCount + summary.changedCount + summary.unchangedCount;
  const openIssues = (isHeading: boolean) =>
    navigation.navigate('CatalogueImportIssues', { importId, isHeading });
  const renderFigure = (name: 'added' | 'changed' | 'unchanged') => (
    <Figure
      isOnPrimary
      label={t(`catalogueImports.summary.${name}`)}
      value={formatDecimal(summary[`${name}Count`])}
    />
  );

  return (
    <>
      <HeroCard title={title} value={formatDecimal(productCount)}>
        {renderFigure('added')}
        {renderFigure('changed')}
        {renderFigure('unchanged')}
      </HeroCard>
      {errorCount + headingCount + newSuppliers.length > 0 && (
        <RowGroup>
          {errorCount > 0 && (
            <Row
              icon={TriangleAlert}
              tone="destructive"
              title={t('catalogueImports.summary.errors', {
                count: errorCount,
              })}
              caption={t('catalogueImports.summary.errorsHint')}
              onPress={() => openIssues(false)}
            />
          )}
          {newSuppliers.length > 0 && (
            <Row
              icon={Truck}
              tone="success"
              title={t('catalogueImports.summary.newSuppliers', {
                count: newSuppliers.length,
              })}
              caption={newSuppliers.join(', ')}
            />
          )}
          {headingCount > 0 && (
            <Row
              icon={Heading}
              tone="neutral"
              title={t('catalogueImports.summary.headings', {
                count: headingCount,
              })}
              onPress={() => openIssues(true)}
            />
          )}
        </RowGroup>
      )}
    </>
  );
}
