import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '@/testing';
import { ExportPdfSheet } from '../components/ExportPdfSheet';

const PENDING_PDF = {
  id: 'pdf',
  state: 'pending',
  fileName: 'Budget_v1.pdf',
  url: null,
};
const READY_PDF = {
  ...PENDING_PDF,
  state: 'ready',
  url: 'http://files.test/pdf',
};

async function renderSheet(requestedPdf: object) {
  const onClose = jest.fn();
  const result = await renderScreen(
    <ExportPdfSheet budgetId="budget" onClose={onClose} />,
    {
      routes: {
        'POST /budgets/budget/pdfs': requestedPdf,
        'GET /budgets/budget/pdfs/pdf': READY_PDF,
      },
    },
  );
  await screen.findByText('Share PDF');
  return { ...result, onClose };
}

const getShareButton = () => screen.getByRole('button', { name: 'Share PDF' });

test('a PDF is shared once the worker has rendered it', async () => {
  const { services, onClose } = await renderSheet(PENDING_PDF);

  fireEvent.press(getShareButton());

  await waitFor(() => expect(onClose).toHaveBeenCalled(), { timeout: 10_000 });
  expect(services.shareSheet.shareFile).toHaveBeenCalledWith({
    uri: 'file:///cache/Budget_v1.pdf',
    name: 'Budget_v1.pdf',
    contentType: 'application/pdf',
  });
});

test('the chosen language and price option are requested', async () => {
  const { requests, onClose } = await renderSheet(READY_PDF);

  fireEvent.press(screen.getByRole('radio', { name: 'Español' }));
  fireEvent(screen.getByRole('switch'), 'valueChange', false);
  fireEvent.press(getShareButton());

  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(requests.at(-1)?.body).toEqual({
    language: 'es',
    hasLinePrices: false,
  });
});

test('a failed rendering is shown, and can be tried again', async () => {
  await renderSheet({ ...PENDING_PDF, state: 'failed' });

  fireEvent.press(getShareButton());

  expect(
    await screen.findByText('We could not create the PDF. Try again.'),
  ).toBeOnTheScreen();
  expect(getShareButton()).toBeEnabled();
});

test('sharing is disabled offline', async () => {
  const { setIsOnline } = await renderSheet(READY_PDF);

  await setIsOnline(false);

  expect(getShareButton()).toBeDisabled();
});
