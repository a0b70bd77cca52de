import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useDeviceServices } from '@/shared/ports';
import { fetchRenderedPdf, type PdfOptions } from '../api';

/** Renders, downloads and shares a PDF. Unmounting cancels it, so no share sheet opens later. */
export function useSharePdf(budgetId: string) {
  const { fileSystem, shareSheet } = useDeviceServices();
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return useMutation({
    async mutationFn(options: PdfOptions) {
      const isCancelled = () => !isMountedRef.current;
      const pdf = await fetchRenderedPdf(budgetId, options, isCancelled);
      if (!pdf) {
        return;
      }
      const name = pdf.fileName;
      const uri = await fileSystem.downloadFile(pdf.url, name);
      if (!isCancelled()) {
        await shareSheet.shareFile({
          uri,
          name,
          contentType: 'application/pdf',
        });
      }
    },
    // The sheet shows the error itself.
    onError: undefined,
  });
}
