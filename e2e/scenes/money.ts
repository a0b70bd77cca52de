import { createProject, registerContractor } from '../support/factories';
import {
  addEntry,
  createExpense,
  createIncome,
  getMonthStart,
} from '../support/money';
import type { Phone } from '../support/Phone';
import type { Scene } from './Scene';

/** Income and expenses by month, oldest first: losses, gaps, an outlier and seven figures. */
const UNEVEN_MONTHS = [
  [9000, 6500],
  [8000, 9500],
  [7000, 9800],
  [9000, 6000],
  [0, 900],
  [5000, 3000],
  [0, 400],
  [300, 3000],
  [8000, 7000],
  [9000, 5000],
  [9000, 6500],
  [1234567, 1301234],
] as const;

async function registerWithProject() {
  const contractor = await registerContractor();
  await createProject(contractor);
  return contractor;
}

async function registerWithUnevenYear() {
  const contractor = await registerContractor();
  const { id } = await createProject(contractor);
  for (const [index, [income, expenses]] of UNEVEN_MONTHS.entries()) {
    const date = getMonthStart(UNEVEN_MONTHS.length - 1 - index);
    await createExpense(contractor, id, { date, amount: String(expenses) });
    if (income > 0) {
      await createIncome(contractor, id, { date, amount: String(income) });
    }
  }
  return contractor;
}

const stayOnDashboard = async () => {};
const openMoney = (phone: Phone) => phone.openProject('Ruzafa flat', 'money');
const openPeriod = (phone: Phone) =>
  phone.tapText(phone.t('moneyEntries.income'));
const openPeriodPicker = (phone: Phone) =>
  phone.tapText(phone.t('dashboard.periods.this_month'));
const openQuickActions = (phone: Phone) =>
  phone.tapButton(phone.t('dashboard.quickActions.title'));

async function addExpenseOffline(phone: Phone) {
  await openMoney(phone);
  await phone.waitForData();
  await phone.setAirplaneMode(true);
  await addEntry(phone, 'expense', '186.34');
}

async function openExpenseForm(phone: Phone) {
  await openQuickActions(phone);
  await phone.tapText(phone.t('dashboard.quickActions.expense'));
}

/** A scene of the demo contractor. A string step taps the text with that key. */
function createDemoScene(name: string, ...steps: (Scene['open'] | string)[]) {
  async function open(phone: Phone) {
    for (const step of steps) {
      await (typeof step === 'string'
        ? phone.tapText(phone.t(step))
        : step(phone));
    }
  }
  return { name, account: 'contractor', open } satisfies Scene;
}

export const moneyScenes: Scene[] = [
  createDemoScene('dashboard-home'),
  createDemoScene('dashboard-month', phone =>
    phone.page.getByRole('slider').click(),
  ),
  createDemoScene('dashboard-receivables', phone =>
    phone
      .getText(phone.t('dashboard.receivables.title'))
      .evaluate(title => title.scrollIntoView()),
  ),
  createDemoScene('dashboard-quick-actions', openQuickActions),
  createDemoScene('dashboard-period-picker', openPeriodPicker),
  createDemoScene(
    'dashboard-custom-period',
    openPeriodPicker,
    'dashboard.periods.custom',
  ),
  createDemoScene('dashboard-period-entries', openPeriod),
  createDemoScene(
    'dashboard-ranking',
    openPeriod,
    'dashboard.period.tabs.projects',
  ),
  createDemoScene('dashboard-export', openPeriod, 'dashboard.export.title'),
  {
    name: 'dashboard-empty',
    account: registerContractor,
    open: stayOnDashboard,
  },
  {
    name: 'dashboard-no-entries',
    account: registerWithProject,
    open: stayOnDashboard,
  },
  {
    name: 'dashboard-period-empty',
    account: registerWithProject,
    open: openPeriod,
  },
  {
    name: 'dashboard-losses-and-gaps',
    account: registerWithUnevenYear,
    open: stayOnDashboard,
  },
  createDemoScene('dashboard-pending', addExpenseOffline, async phone => {
    await phone.tapButton(phone.t('common.back'));
    await phone.openTab(phone.t('common.tabs.dashboard'));
  }),
  createDemoScene('money-tab', openMoney),
  createDemoScene('money-pending', addExpenseOffline),
  createDemoScene('money-categories', openMoney, 'moneyEntries.expenses'),
  { name: 'money-empty', account: registerWithProject, open: openMoney },
  { name: 'money-large', account: registerWithUnevenYear, open: openMoney },
  createDemoScene('money-expense-form', openExpenseForm, phone =>
    phone.fillField(phone.t('moneyEntries.form.amount'), '186.34'),
  ),
  createDemoScene('money-form-errors', openExpenseForm, 'common.save'),
  createDemoScene('money-edit', openMoney, phone =>
    phone.page
      .getByRole('img', { name: phone.t('moneyEntries.hasReceipt') })
      .first()
      .click(),
  ),
  createDemoScene('money-under-contract', openMoney, 'moneyEntries.add.income'),
];
