import { TurboModuleRegistry } from 'react-native';
import { shareSheet } from '../shareSheet';

// Only the native module is replaced, so the library's own handling of a cancellation runs.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual<typeof TurboModuleRegistry>(
    'react-native/Libraries/TurboModule/TurboModuleRegistry',
  );
  const nativeShare = { getConstants: () => ({}), open: jest.fn() };
  return {
    ...registry,
    getEnforcing: (name: string) =>
      name === 'RNShare' ? nativeShare : registry.getEnforcing(name),
  };
});

const { open } = TurboModuleRegistry.getEnforcing<{
  open: jest.Mock;
  getConstants: () => object;
}>('RNShare');
const pdf = {
  uri: 'file:///Caches/a.pdf',
  name: 'a.pdf',
  contentType: 'application/pdf',
};

it('shares a file by URI', async () => {
  open.mockResolvedValue({ success: true });
  await shareSheet.shareFile(pdf);
  expect(open).toHaveBeenLastCalledWith(
    expect.objectContaining({ urls: [pdf.uri], type: 'application/pdf' }),
  );
});

it('resolves when the user cancels sharing text', async () => {
  open.mockResolvedValue({ success: false });
  await expect(shareSheet.shareText('K7M2Q9XA')).resolves.toBeUndefined();
});

it('resolves when the user cancels sharing a file', async () => {
  open.mockResolvedValue({ success: false });
  await expect(shareSheet.shareFile(pdf)).resolves.toBeUndefined();
});

it('rejects when the share sheet fails', async () => {
  open.mockRejectedValue(new Error('not_available'));
  await expect(shareSheet.shareFile(pdf)).rejects.toThrow('not_available');
});
