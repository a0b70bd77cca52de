import { fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import {
  buildProject,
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
const PROJECT = buildProject({ id: PROJECT_ID, memberCount: 0 });

/** Renders `element` for a contractor, over a server that stores the saves of `budget`. */
export async function renderWithBudget(
  element: ReactElement,
  budget: Budget,
  routes: StubRoutes = {},
) {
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

  const rendered = await renderScreen(element, {
    routes: {
      'GET /company': COMPANY,
      'GET /projects': createPage([PROJECT]),
      'GET /budget-line-suggestions': createPage([]),
      [`GET /projects/${PROJECT_ID}/budgets`]: () => createPage([storedBudget]),
      [`GET /budgets/${BUDGET_ID}`]: () => storedBudget,
      [SAVE_ROUTE]: saveBudget,
      [SEND_ROUTE]: () => (storedBudget = { ...storedBudget, state: 'sent' }),
      ...routes,
    },
  });

  const listBodies = (route: string) =>
    rendered.requests
      .filter(request => request.route === route)
      .map(request => request.body);
  return { ...rendered, listBodies };
}

export async function renderBudget(budget: Budget, routes?: StubRoutes) {
  const rendered = await renderWithBudget(
    <>
      <BudgetEffects />
      <BudgetScreen route={ROUTE} />
    </>,
    budget,
    routes,
  );
  await screen.findByText(/ · Ruzafa flat$/);
  return rendered;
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
