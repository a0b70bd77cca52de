import type { CatalogueImport, ImportOptions } from '../api';

export function isRunning({ state }: CatalogueImport): boolean {
  return state === 'analyzing' || state === 'applying';
}

/** The options that read the file again as it was last read. */
export function getCurrentOptions(job: CatalogueImport): ImportOptions {
  const columnFields = job.inspection?.columns.map(column => column.field);
  return { ...job.options, columnFields };
}
