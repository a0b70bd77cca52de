import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { type Account, PASSWORD } from './Account';
import { createRequestedMilestone } from './contracts';
import { serverEnvironment } from './environment';

/** Requests the deletion, and carries it out without the scheduled task's wait. */
async function eraseAccount(account: Account) {
  await account.post('/account/deletion', { password: PASSWORD });
  await promisify(execFile)(
    'node',
    [
      'scripts/server-tool.mjs',
      'python',
      '-m',
      'dev.erase_account',
      account.session.user.email,
    ],
    { env: { ...process.env, ...serverEnvironment } },
  );
}

/** Returns the client of a contract of 1,000, with 400 paid, whose contractor was erased. */
export async function createRetainedContract() {
  const { contractor, client, milestonePath } =
    await createRequestedMilestone();
  await client.post(`${milestonePath}/approve`);
  await contractor.post(`${milestonePath}/payments`, {
    amount: '400',
    method: 'transfer',
    date: '2026-12-01',
  });
  await eraseAccount(contractor);
  return client;
}
