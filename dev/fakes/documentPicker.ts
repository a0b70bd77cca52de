import type { DocumentPicker } from '@/shared/ports';
import { chooseFiles, createLocalFile } from './browserFiles';

export const documentPicker: DocumentPicker = {
  async pickCsvFile() {
    const [file] = await chooseFiles({
      accept: '.csv,.tsv,.txt',
      multiple: false,
    });
    return file
      ? { ...createLocalFile(file, file.name), contentType: 'text/csv' }
      : null;
  },
};
