import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useDeviceServices } from '@/shared/ports';
import { ApiError } from './api';

const POLL_INTERVAL_MS = 500;
const GENERATION_TIMEOUT_MS = 300_000;

/** A file that a worker generates. It has a `url` once it is ready. */
type GeneratedFile = {
  id: string;
  state: 'pending' | 'ready' | 'failed';
  fileName: string;
  url: string | null;
};

type Options<Variables> = {
  contentType: string;
  /** The error's message when the worker fails or exceeds the timeout. */
  failureMessage: string;
  requestFile: (variables: Variables) => Promise<GeneratedFile>;
  fetchFile: (id: string) => Promise<GeneratedFile>;
};

/**
 * A mutation that requests a file, polls until it is ready, downloads it and opens the share
 * sheet. Unmounting abandons it. The caller shows its error.
 */
export function useFileSharing<Variables = void>({
  contentType,
  failureMessage,
  requestFile,
  fetchFile,
}: Options<Variables>) {
  const { fileSystem, shareSheet } = useDeviceServices();
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function generateFile(variables: Variables) {
    const deadline = Date.now() + GENERATION_TIMEOUT_MS;
    let file = await requestFile(variables);
    while (
      file.state === 'pending' &&
      isMountedRef.current &&
      Date.now() < deadline
    ) {
      await new Promise<void>(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
      file = await fetchFile(file.id);
    }
    return file;
  }

  return useMutation({
    async mutationFn(variables: Variables) {
      const { url, fileName: name } = await generateFile(variables);
      if (!url) {
        throw new ApiError(null, { message: failureMessage });
      }
      const uri = await fileSystem.downloadFile(url, name);
      if (isMountedRef.current) {
        await shareSheet.shareFile({ uri, name, contentType });
      }
    },
    onError: undefined,
  });
}
