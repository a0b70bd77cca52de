import { api, type Schemas } from '@/shared/infrastructure/api';
import type { FileSystem, LocalFile } from '@/shared/ports';

export type CatalogueImport = Schemas['CatalogueImportResponse'];
export type ImportField = Schemas['ImportField'];
export type ImportInspection = Schemas['ImportInspectionResponse'];
export type ImportOptions = Schemas['ImportOptions'];
export type ImportSummary = Schemas['ImportSummaryResponse'];

const UPLOAD_TIMEOUT_MS = 15 * 60_000;

export function analyzeImport(importId: string, body: ImportOptions) {
  return api.post('/operator/imports/{import_id}/analyze', {
    path: { import_id: importId },
    body,
  });
}

export function confirmImport({ id, revision }: CatalogueImport) {
  return api.post('/operator/imports/{import_id}/confirm', {
    path: { import_id: id },
    body: { revision },
  });
}

export function discardImport(importId: string) {
  return api.delete('/operator/imports/{import_id}', {
    path: { import_id: importId },
  });
}

/** Uploads `file` and starts its analysis. The server refuses an oversized file first. */
export async function startImport(
  fileSystem: FileSystem,
  { name, size, uri }: LocalFile,
  onProgress: (fraction: number) => void,
) {
  const { id, url, headers } = await api.post('/operator/imports', {
    body: { fileName: name, size },
  });
  const timeoutMs = UPLOAD_TIMEOUT_MS;
  await fileSystem.uploadFile({ uri, url, headers, timeoutMs, onProgress });
  return analyzeImport(id, { isFullList: false });
}
