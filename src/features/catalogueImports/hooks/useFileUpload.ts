import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '@/shared/infrastructure/api';
import { useStackNavigation } from '@/shared/navigation';
import { useDeviceServices } from '@/shared/ports';
import { startImport } from '../api';

/** Picks a file, uploads it, and opens its import. */
export function useFileUpload() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { documentPicker, fileSystem } = useDeviceServices();
  const [upload, setUpload] = useState<{ name: string; percent: number }>();

  const mutation = useMutation({
    meta: { changes: 'catalogueImports' },
    async mutationFn() {
      const file = await documentPicker.pickCsvFile();
      if (file) {
        const showProgress = (fraction: number) =>
          setUpload({ name: file.name, percent: fraction * 100 });
        showProgress(0);
        const job = await startImport(fileSystem, file, showProgress);
        navigation.navigate('CatalogueImport', { importId: job.id });
      }
    },
    // The screen shows the cause beside the button, for longer than a toast would.
    onError: undefined,
    onSettled: () => setUpload(undefined),
  });

  const { error } = mutation;
  return {
    upload,
    errorMessage:
      error instanceof ApiError
        ? error.message
        : error && t('catalogueImports.uploadFailed'),
    pickFile: () => mutation.mutate(),
  };
}
