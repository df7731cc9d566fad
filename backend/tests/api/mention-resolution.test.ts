import { expect, it } from 'vitest';

import { buildRichText } from '../../src/modules/rich-text/rich-text.service.js';
import { getTestAppContext } from '../support/test-backend.js';
import { createTestAccount, generateHandle } from '../support/test-user.js';

const account = await createTestAccount();

it('resolves a handle in any letter case', async () => {
  const text = `@${account.handle.toUpperCase()}`;

  const { facets } = await buildRichText({ app: getTestAppContext() }, [{ type: 'mention', text }]);

  expect(facets).toMatchObject([{ features: [{ did: account.did }] }]);
});

it('leaves an unknown handle as plain text', async () => {
  const text = `@${generateHandle()}`;

  expect(await buildRichText({ app: getTestAppContext() }, [{ type: 'mention', text }])).toEqual({
    text,
  });
});
