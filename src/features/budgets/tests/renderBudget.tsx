import { fireEvent, screen } from '@testing-library/react-native';
import {
  createPage,
  renderScreen,
  type StubRequest,
  type StubRoutes,
} from '@/testing';
import { BudgetEffects } from '../components/BudgetEffects';
import { reviseDraft } from '../domain/drafts';
import type { Budget, BudgetLine } from '../domain/types';
import { BudgetScreen } from '../screens/BudgetScreen';
import { BUDGET_ID, PROJECT_ID } from './factories';

export const ROUTE = { params: { projectId: PROJECT_ID, budgetId: BUDGET_ID } };
export const SAVE_ROUTE = `PUT /budgets/${BUDGET_ID}`;
export const SEND_ROUTE = `POST /budgets/${BUDGET_ID}/send`;
export const CREATE_ROUTE = `POST /projects/${PROJECT_ID}/budgets`;

export const COMPANY = {
  name: 'Reformas Albiol',
  taxId: 'B12345674',
  address: 'C. de Sueca 31',
  phone: '+34963000000',
  iban: null,
  terms: 'Permits are not included.',
  defaultVatPct: '21.00',
};
const PROJECT = {
  id: PROJECT_ID,
  name: 'Ruzafa flat',
  clientName: 'Elena Soler',
  memberCount: 0,
};

/** Renders the contractor's budget screen over a server that stores its saves. */
export async function renderBudget(budget: Budget, routes: StubRoutes = {}) {
  let storedBudget = budget;

  function saveBudget({ body }: StubRequest) {
    const lines = (body.lines as BudgetLine[]).map(line => ({
      ...line,
      product: null,
    }));
    storedBudget = {
      ...reviseDraft(storedBudget, { lines }),
      revision: storedBudget.revision + 1,
    };
    return storedBudget;
  }

  const rendered = await renderScreen(
    <>
      <BudgetEffects />
      <BudgetScreen route={ROUTE} />
    </>,
    {
      routes: {
        'GET /company': COMPANY,
        'GET /projects': createPage([PROJECT]),
        'GET /budget-line-suggestions': createPage([]),
        [`GET /projects/${PROJECT_ID}/budgets`]: () =>
          createPage([storedBudget]),
        [`GET /budgets/${BUDGET_ID}`]: () => storedBudget,
        [SAVE_ROUTE]: saveBudget,
        [SEND_ROUTE]: () => (storedBudget = { ...storedBudget, state: 'sent' }),
        ...routes,
      },
    },
  );
  await screen.findByText(/^Ruzafa flat · /);

  const listBodies = (route: string) =>
    rendered.requests
      .filter(request => request.route === route)
      .map(request => request.body);
  return { ...rendered, listBodies };
}

/** A closed sheet stays in the test renderer's tree, so the last match is the one in front. */
function getLast<Element>(elements: Element[]): Element {
  return elements.at(-1) as Element;
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(getLast(await screen.findAllByRole('button', { name })));
}

export async function chooseMenuAction(name: string) {
  await pressButton('More actions');
  await pressButton(name);
}

export async function saveLine(fields: Record<string, string>) {
  for (const [label, text] of Object.entries(fields)) {
    fireEvent.changeText(getLast(await screen.findAllByLabelText(label)), text);
  }
  await pressButton('Save line');
}
