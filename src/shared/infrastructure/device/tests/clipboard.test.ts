import { clipboard } from '../clipboard';

const mockSetString = jest.fn<void, [string]>();
jest.mock('@react-native-clipboard/clipboard', () => ({
  setString: (text: string) => mockSetString(text),
}));

it('copies the text', () => {
  clipboard.copyText('K7M2Q9XA');
  expect(mockSetString).toHaveBeenCalledWith('K7M2Q9XA');
});
