import { useTranslation } from 'react-i18next';
import { ProductPicker } from '@/features/catalogue';
import { type ScreenProps, useStackNavigation } from '@/shared/navigation';
import { Header, QueryView, Screen } from '@/shared/ui';
import type { Estimate } from '../api';
import { toProductLine } from '../domain/lines';
import { useEstimate } from '../hooks/useEstimates';
import { useLineEditor } from '../hooks/useLineEditor';

function EstimateProductPicker({ estimate }: { estimate: Estimate }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { addLines } = useLineEditor(estimate);
  const chapter = estimate.lines.at(-1)?.chapter ?? null;
  return (
    <ProductPicker
      title={t('estimates.editor.addProduct')}
      subtitle={t('estimates.editor.pickerHint')}
      onClose={navigation.goBack}
      onDone={selections =>
        addLines(
          selections.map(({ product, qty }) =>
            toProductLine(product, qty, chapter),
          ),
        ).then(navigation.goBack)
      }
    />
  );
}

export function EstimateProductsScreen({
  route,
}: ScreenProps<'EstimateProducts'>) {
  const { t } = useTranslation();
  const query = useEstimate(route.params.estimateId);
  return query.data ? (
    <EstimateProductPicker estimate={query.data} />
  ) : (
    <Screen header={<Header title={t('estimates.editor.addProduct')} />}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
