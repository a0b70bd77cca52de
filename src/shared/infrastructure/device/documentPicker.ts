import { stat } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import type { DocumentPicker } from '@/shared/ports';
import { convertUriToPath } from './filePaths';

async function pickDocument() {
  try {
    const [document] = await pick({
      type: [types.csv, types.plainText].flat(),
    });
    return document;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

export const documentPicker: DocumentPicker = {
  async pickCsvFile() {
    const document = await pickDocument();
    if (!document) {
      return null;
    }

    // The picked URI is temporary, and on Android may name a cloud file of unknown size.
    const name = document.name ?? 'catalogue.csv';
    const [copy] = await keepLocalCopy({
      files: [{ uri: document.uri, fileName: name }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(`Could not copy ${name}: ${copy.copyError}`);
    }
    const { size } = await stat(convertUriToPath(copy.localUri));
    return { uri: copy.localUri, name, contentType: 'text/csv', size };
  },
};
