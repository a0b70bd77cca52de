import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useDeviceServices } from '@/shared/ports';
import { buildExport } from '../api';
import type { Period } from '../domain/periods';

/** Builds, downloads and shares a period's ZIP file. Unmounting abandons it. */
export function useExportSharing(period: Period) {
  const { fileSystem, shareSheet } = useDeviceServices();
  const abortControllerRef = useRef<AbortController>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  return useMutation({
    async mutationFn() {
      abortControllerRef.current = new AbortController();
      const { signal } = abortControllerRef.current;
      const { url, fileName: name } = await buildExport(period, signal);
      const uri = await fileSystem.downloadFile(url, name);
      if (!signal.aborted) {
        const contentType = 'application/zip';
        await shareSheet.shareFile({ uri, name, contentType });
      }
    },
    // The sheet shows the error, so the default toast is not needed.
    onError: undefined,
  });
}
