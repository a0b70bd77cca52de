import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createPage, renderScreen } from '@/testing';
import { ApplyEstimateSheet } from '../components/ApplyEstimateSheet';
import { SaveEstimateSheet } from '../components/SaveEstimateSheet';
import { toBudgetLines } from '../domain/scaling';
import { buildEstimate } from './factories';

async function enterArea(area: string) {
  const onApply = jest.fn();
  const { setIsOnline } = await renderScreen(
    <ApplyEstimateSheet vatPct="21.00" onApply={onApply} onClose={jest.fn()} />,
    { routes: { 'GET /estimates': createPage([buildEstimate()]) } },
  );
  await screen.findByText('Bathroom');
  await setIsOnline(false);
  fireEvent.press(screen.getByText('Bathroom'));
  fireEvent.changeText(await screen.findByLabelText('Area'), area);
  return onApply;
}

test('the total is previewed as the area is typed', async () => {
  await enterArea('8');

  expect(await screen.findByText('€801.02')).toBeOnTheScreen();
});

test('an estimate is applied with no connection', async () => {
  const onApply = await enterArea('8');

  fireEvent.press(screen.getByRole('button', { name: 'Add 2 lines' }));

  await waitFor(() => expect(onApply).toHaveBeenCalled());
  expect(onApply.mock.calls[0][0]).toMatchObject([
    { qty: '8.80', vatPct: '21.00' },
    { qty: '1.000' },
  ]);
});

test('an area above the limit adds nothing and says why', async () => {
  const onApply = await enterArea('10001');

  fireEvent.press(screen.getByRole('button', { name: 'Add 2 lines' }));

  expect(await screen.findByText('Must be at most 10,000.')).toBeOnTheScreen();
  expect(onApply).not.toHaveBeenCalled();
});

test("a budget's lines are saved as an estimate per m²", async () => {
  const createEstimate = jest.fn(({ body }) => buildEstimate(body));
  const lines = toBudgetLines(buildEstimate().lines, '8', '21');
  await renderScreen(<SaveEstimateSheet lines={lines} onClose={jest.fn()} />, {
    routes: { 'POST /estimates': createEstimate },
  });

  fireEvent.changeText(await screen.findByLabelText('Name'), 'Small bathroom');
  fireEvent.changeText(screen.getByLabelText('Area of this job'), '8');
  fireEvent.press(screen.getByRole('button', { name: 'Save estimate' }));

  await waitFor(() => expect(createEstimate).toHaveBeenCalled());
  expect(createEstimate.mock.calls[0]?.[0].body).toMatchObject({
    name: 'Small bathroom',
    lines: buildEstimate().lines,
  });
});
