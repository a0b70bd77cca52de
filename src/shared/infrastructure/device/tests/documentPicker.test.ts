import {
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { documentPicker } from '../documentPicker';
import { addFile } from './memoryFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual<object>('./memoryFileSystem'),
);
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  types: { csv: ['text/csv'], plainText: 'text/plain' },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
}));

const sourceUri = 'content://documents/7';

beforeEach(() => {
  const document = { uri: sourceUri, name: 'tarifa 2027.csv', size: null };
  jest.mocked(pick).mockResolvedValue([document as DocumentPickerResponse]);
});

it('returns a local copy with its size', async () => {
  const localUri = 'file:///container/Caches/tarifa%202027.csv';
  addFile('/container/Caches/tarifa 2027.csv', 512);
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([{ status: 'success', sourceUri, localUri }]);

  expect(await documentPicker.pickCsvFile()).toEqual({
    uri: localUri,
    name: 'tarifa 2027.csv',
    contentType: 'text/csv',
    size: 512,
  });
});

it('returns null when the user cancels', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await documentPicker.pickCsvFile()).toBeNull();
});

it('rejects when the picker fails', async () => {
  const error = { code: 'UNABLE_TO_OPEN_FILE_TYPE' };
  jest.mocked(pick).mockRejectedValue(error);
  await expect(documentPicker.pickCsvFile()).rejects.toBe(error);
});

it('rejects when the copy fails', async () => {
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([{ status: 'error', sourceUri, copyError: 'ENOSPC' }]);
  await expect(documentPicker.pickCsvFile()).rejects.toThrow('ENOSPC');
});
