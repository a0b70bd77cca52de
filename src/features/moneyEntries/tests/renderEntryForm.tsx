import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { StackRoutes } from '@/shared/navigation';
import { renderScreen, type StubRequest, type StubRoutes } from '@/testing';
import { MoneyEntryFormScreen } from '../screens/MoneyEntryFormScreen';
import { buildRoutes, ENTRIES_PATH } from './fixtures';

export const AMOUNT_LABEL = 'Amount, VAT included';

export async function renderEntryForm(
  params: StackRoutes['MoneyEntryForm'],
  routes: StubRoutes = {},
) {
  const result = await renderScreen(
    <MoneyEntryFormScreen route={{ params }} />,
    {
      routes: {
        ...buildRoutes(),
        [`POST ${ENTRIES_PATH}`]: (request: StubRequest) => request.body,
        ...routes,
      },
    },
  );
  await screen.findByText('Category');

  /** Resolves to the body of the first request to `route`. */
  function waitForRequest(route = `POST ${ENTRIES_PATH}`) {
    return waitFor(() => {
      const request = result.requests.find(other => other.route === route);
      expect(request).toBeDefined();
      return request?.body;
    });
  }
  return { ...result, waitForRequest };
}

export function submitAmount(amount: string) {
  fireEvent.changeText(screen.getByLabelText(AMOUNT_LABEL), amount);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}
