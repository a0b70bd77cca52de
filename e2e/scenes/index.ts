import { Account } from '../support/Account';
import type { Phone } from '../support/Phone';
import type { Scene } from './Scene';
import { accountScenes } from './account';
import { authScenes } from './auth';
import { budgetsScenes } from './budgets';
import { catalogueScenes } from './catalogue';
import { contractsScenes } from './contracts';
import { estimatesScenes } from './estimates';
import { messagesScenes } from './messages';
import { moneyScenes } from './money';
import { offlineScenes } from './offline';
import { projectsScenes } from './projects';
import { reportsScenes } from './reports';
import { trainingScenes } from './training';

export const SCENES: Scene[] = [
  ...accountScenes,
  ...authScenes,
  ...budgetsScenes,
  ...catalogueScenes,
  ...contractsScenes,
  ...estimatesScenes,
  ...messagesScenes,
  ...moneyScenes,
  ...offlineScenes,
  ...projectsScenes,
  ...reportsScenes,
  ...trainingScenes,
];

const SETTLE_DELAY_MS = 600;

/** Sheets and images give no signal when they have finished appearing. */
export function waitForLayout({ page }: Phone) {
  return page.waitForTimeout(SETTLE_DELAY_MS);
}

export async function openScene(
  { account, open, isLoading }: Scene,
  openApp: (account?: Account) => Promise<Phone>,
): Promise<Phone> {
  const phone = await openApp(
    typeof account === 'string'
      ? await Account.signInToDemo(account)
      : await account?.(),
  );
  await phone.page
    .getByRole('button')
    .or(phone.page.getByRole('tab'))
    .first()
    .waitFor();
  await open(phone);
  if (!isLoading) {
    await phone.waitForData();
  }
  await waitForLayout(phone);
  return phone;
}
