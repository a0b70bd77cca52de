import { usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '@/shared/navigation';
import { useConfirm } from '@/shared/ui';
import type { Product } from '../api';
import { type ProductSelection, putSelection } from '../domain/selections';

/** A picker's selections. It asks before the user leaves them, but lets `onDone` navigate away. */
export function useProductSelections(
  onDone: (selections: ProductSelection[]) => unknown,
) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const confirm = useConfirm();
  const [selections, setSelections] = useState<ProductSelection[]>([]);
  const isSubmittedRef = useRef(false);

  const submission = useMutation({
    async mutationFn() {
      isSubmittedRef.current = true;
      await onDone(selections);
    },
    onSettled(_result, error) {
      isSubmittedRef.current = error === null;
    },
  });

  const confirmDiscard = () =>
    confirm({
      title: t('catalogue.picker.discardTitle'),
      message: t('catalogue.picker.discardMessage', {
        count: selections.length,
      }),
      confirmLabel: t('common.discardForm.confirm'),
      isDestructive: true,
    });

  usePreventRemove(selections.length > 0, async ({ data }) => {
    if (isSubmittedRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return {
    selections,
    isSubmitting: submission.isPending,
    submit: () => submission.mutate(),
    findSelection: (product: Product) =>
      selections.find(item => item.product.id === product.id),
    select: (selection: ProductSelection) =>
      setSelections(putSelection(selections, selection)),
    deselect: (product: Product) =>
      setSelections(selections.filter(item => item.product.id !== product.id)),
  };
}
