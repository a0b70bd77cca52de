import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMoney } from '@/shared/i18n/format';
import { BottomBar, Button, Header, Notice, Screen } from '@/shared/ui';
import type { Product } from '../api';
import { type ProductSelection, sumSelectionCosts } from '../domain/selections';
import { formatQuantity } from '../formatProduct';
import { useProductSearch } from '../hooks/useProductSearch';
import { useProductSelections } from '../hooks/useProductSelections';
import { ProductCard } from './ProductCard';
import { ProductGrid } from './ProductGrid';
import { QuantitySheet } from './QuantitySheet';
import { SearchControls } from './SearchControls';
import { SelectionSheet } from './SelectionSheet';

type Props = {
  title: string;
  subtitle?: string;
  /** Stores the selections and leaves the screen. If it rejects, they stay selected. */
  onDone: (selections: ProductSelection[]) => unknown;
  onClose: () => void;
};

/** A whole screen on which several products are chosen, each with a quantity. */
export function ProductPicker({ title, subtitle, onDone, onClose }: Props) {
  const { t } = useTranslation();
  const search = useProductSearch();
  const picker = useProductSelections(onDone);
  const [openSheet, setOpenSheet] = useState<Product | 'selection'>();
  const closeSheet = () => setOpenSheet(undefined);
  const count = picker.selections.length;

  function renderCard(product: Product) {
    const selection = picker.findSelection(product);
    return (
      <ProductCard
        product={product}
        selectedQuantity={selection && formatQuantity(selection)}
        onOpen={() => setOpenSheet(product)}
        onAdd={() => setOpenSheet(product)}
      />
    );
  }

  return (
    <Screen header={<Header {...{ title, subtitle }} onBack={onClose} />}>
      <SearchControls search={search} />
      <ProductGrid search={search} renderCard={renderCard} />
      {count > 0 && (
        <BottomBar>
          <Notice
            icon={ListChecks}
            message={t('catalogue.picker.review', {
              cost: formatMoney(sumSelectionCosts(picker.selections)),
            })}
            onPress={() => setOpenSheet('selection')}
          />
          <Button
            label={t('catalogue.picker.done', { count })}
            isLoading={picker.isSubmitting}
            onPress={picker.submit}
          />
        </BottomBar>
      )}
      {openSheet === 'selection' && (
        <SelectionSheet
          selections={picker.selections}
          onEdit={setOpenSheet}
          onClose={closeSheet}
        />
      )}
      {typeof openSheet === 'object' && (
        <QuantitySheet
          product={openSheet}
          qty={picker.findSelection(openSheet)?.qty}
          onSave={qty => {
            picker.select({ product: openSheet, qty });
            closeSheet();
          }}
          onRemove={() => {
            picker.deselect(openSheet);
            closeSheet();
          }}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
