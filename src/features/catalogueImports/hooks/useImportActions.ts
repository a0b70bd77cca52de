import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '@/shared/navigation';
import { showToast, useConfirm } from '@/shared/ui';
import {
  analyzeImport,
  type CatalogueImport,
  confirmImport,
  discardImport,
  type ImportOptions,
} from '../api';

const meta = { changes: 'catalogueImports' } as const;

export function useAnalyzeImport(importId: string) {
  return useMutation({
    meta,
    mutationFn: (options: ImportOptions) => analyzeImport(importId, options),
  });
}

/** Asks first if the import would deactivate products. */
export function useConfirmImport(job: CatalogueImport) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const mutation = useMutation({ meta, mutationFn: confirmImport });
  const count = job.summary?.deactivatedCount ?? 0;

  const confirmDeactivation = () =>
    confirm({
      title: t('catalogueImports.preview.deactivateTitle', { count }),
      message: t('catalogueImports.preview.deactivateMessage'),
      confirmLabel: t('catalogueImports.preview.confirm'),
      isDestructive: true,
    });

  return {
    isPending: mutation.isPending,
    async submit() {
      if (count === 0 || (await confirmDeactivation())) {
        mutation.mutate(job);
      }
    },
  };
}

export function useDiscardImport(importId: string) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const confirm = useConfirm();
  const mutation = useMutation({
    meta,
    async mutationFn() {
      await discardImport(importId);
      navigation.goBack();
      showToast(t('catalogueImports.discard.done'));
    },
  });

  return async () => {
    const isConfirmed = await confirm({
      title: t('catalogueImports.discard.title'),
      message: t('catalogueImports.discard.message'),
      confirmLabel: t('catalogueImports.discard.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      mutation.mutate();
    }
  };
}
