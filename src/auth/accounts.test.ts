import { writeItem } from '@/storage/deviceStorage';
import { restartApp, signInTestAccount } from '@/testing/testAccount';

import { getAccounts } from './accounts';

it('keeps the other accounts when one stored account is corrupt', async () => {
  await signInTestAccount();
  const [account] = getAccounts();
  const state = { accounts: [{ did: 7 }, account] };
  await writeItem('accounts', JSON.stringify({ version: 1, state }));

  await restartApp();

  expect(getAccounts()).toEqual([account]);
});
