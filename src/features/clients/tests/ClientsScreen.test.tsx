import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createPage, renderScreen, StubFailure } from '@/testing';
import { ClientsScreen } from '../screens/ClientsScreen';

const CLIENTS = [
  { id: '1', name: 'Andrés Molina', phone: '+34612345678', email: null },
  { id: '2', name: 'Elena Soler', phone: '+34622345678', email: null },
];

function renderClients(routes = {}) {
  return renderScreen(<ClientsScreen />, {
    routes: { 'GET /clients': createPage(CLIENTS), ...routes },
  });
}

async function submitClient(name: string, phone: string) {
  fireEvent.press(screen.getByRole('button', { name: 'New client' }));
  fireEvent.changeText(await screen.findByLabelText('Name'), name);
  fireEvent.changeText(screen.getByLabelText('Phone'), phone);
  fireEvent.press(screen.getByRole('button', { name: 'Save client' }));
}

test('search ignores accents and case', async () => {
  await renderClients();

  fireEvent.changeText(await screen.findByPlaceholderText(/Search/), 'ANDRES');

  expect(screen.getByText('Andrés Molina')).toBeOnTheScreen();
  expect(screen.queryByText('Elena Soler')).not.toBeOnTheScreen();
});

test('an invalid phone shows an error and keeps the input', async () => {
  await renderClients();

  await submitClient('Pau Ferrer', '112 34 56 78');

  expect(
    await screen.findByText('Enter a valid phone number.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Pau Ferrer');
});

test('a client saved offline shows as pending', async () => {
  const { setIsOnline } = await renderClients();
  await screen.findByText('Elena Soler');
  await setIsOnline(false);

  await submitClient('Pau Ferrer', '633 34 56 78');

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
});

test('a saved client is sent with an E.164 phone', async () => {
  const createClient = jest.fn(request => request.body);
  await renderClients({ 'POST /clients': createClient });

  await submitClient('Pau Ferrer', '633 34 56 78');

  await waitFor(() => expect(createClient).toHaveBeenCalled());
  expect(createClient.mock.calls[0]?.[0].body.phone).toBe('+34633345678');
});

test("a refused list shows the server's message", async () => {
  const failure = new StubFailure(403, {
    message: 'Your account cannot do this.',
  });

  await renderClients({ 'GET /clients': failure });

  expect(
    await screen.findByText('Your account cannot do this.'),
  ).toBeOnTheScreen();
});
