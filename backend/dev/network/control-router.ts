import { l, lexParse } from '@atproto/lex';
import { InvalidRequestError } from '@atproto/xrpc-server';
import express, { Router } from 'express';
import { z } from 'zod';

import { startSession } from './auth/sessions.js';
import { expirableKindSchema, faultRuleSchema } from './faults/fault-rule.js';
import { getPasswordScope } from './pds/session-methods.js';
import type { SeedTarget, StrongRef } from './seed-target.js';
import type { NetworkState } from './state/network-state.js';

const statusSchema = z.enum(['takendown', 'deactivated']).optional();
const accountFilterSchema = z.object({ did: z.string().optional() });

const accountSchema = z.object({
  handle: z.string(),
  email: z.string(),
  password: z.string(),
  authFactorToken: z.string().optional(),
  hasChatAccess: z.boolean().optional(),
  status: statusSchema,
});

const recordSchema = z.object({
  did: z.string(),
  collection: z.string(),
  rkey: z.string().optional(),
  // Decodes the JSON forms of blob references and CIDs.
  record: z
    .looseObject({})
    .transform((json) => l.lexMap().validate(lexParse(JSON.stringify(json)))),
});

const webPageSchema = z.object({
  url: z.url(),
  title: z.string(),
  description: z.string(),
  imageBase64: z.base64().optional(),
});

/**
 * Offers the seed target and the faults to tests in another process. Each command is
 * `POST /_control/<name>` with a JSON body, and answers with JSON.
 */
export function createControlRouter(state: NetworkState, seedTarget: SeedTarget): Router {
  const { faults } = state;
  const router = Router().use(express.json({ limit: '50mb' }));

  function addCommand<Input>(
    name: string,
    schema: z.ZodType<Input>,
    runCommand: (input: Input) => unknown,
  ): void {
    router.post(`/${name}`, async (request, response) => {
      const input = schema.safeParse(request.body ?? {});
      if (!input.success) throw new InvalidRequestError(z.prettifyError(input.error));
      response.json((await runCommand(input.data)) ?? {});
    });
  }

  addCommand('createAccount', accountSchema, async (account) => {
    const did = await seedTarget.createAccount(account);
    const scope = getPasswordScope(state.accounts.get(did), account.password);
    return { did, ...startSession(state, did, scope) };
  });
  addCommand(
    'setAccountStatus',
    z.object({ did: z.string(), status: statusSchema }),
    ({ did, status }) => {
      seedTarget.setAccountStatus(did, status);
    },
  );
  addCommand('putRecords', z.object({ records: z.array(recordSchema) }), async ({ records }) => {
    const refs: StrongRef[] = [];
    for (const record of records) refs.push(await seedTarget.putRecord(record));
    return { refs };
  });
  addCommand('deleteRecord', z.object({ uri: z.string() }), ({ uri }) => {
    seedTarget.deleteRecord(uri);
  });
  addCommand(
    'addLabel',
    z.object({ subject: z.string(), value: z.string(), labelerDid: z.string().optional() }),
    ({ subject, value, labelerDid }) => {
      seedTarget.addLabel(subject, value, labelerDid);
    },
  );
  addCommand(
    'addNotification',
    z.object({ did: z.string(), recordUri: z.string(), reason: z.string() }),
    ({ did, recordUri, reason }) => {
      seedTarget.addNotification(did, recordUri, reason);
    },
  );
  addCommand(
    'defineFeed',
    z.object({ generatorUri: z.string(), substring: z.string() }),
    ({ generatorUri, substring }) => {
      seedTarget.defineFeed(generatorUri, ({ text }) => text.includes(substring));
    },
  );
  addCommand('addWebPage', webPageSchema, ({ imageBase64, ...page }) => {
    seedTarget.addWebPage({
      ...page,
      imageBytes: imageBase64 ? Buffer.from(imageBase64, 'base64') : undefined,
    });
  });
  addCommand('addShortLink', z.object({ code: z.string(), url: z.url() }), ({ code, url }) => {
    seedTarget.addShortLink(code, url);
  });
  addCommand('listReports', accountFilterSchema, ({ did }) => ({
    reports: state.reports.filter(({ reportedBy }) => !did || reportedBy === did),
  }));

  addCommand('addFault', faultRuleSchema, (rule) => {
    faults.add(rule);
  });
  addCommand('clearFaults', accountFilterSchema, ({ did }) => {
    faults.clear(did);
  });
  addCommand(
    'expire',
    z.object({ did: z.string(), kind: expirableKindSchema }),
    ({ did, kind }) => {
      faults.expire(did, kind);
    },
  );
  addCommand(
    'truncateTimeline',
    z.object({ did: z.string(), oldestAt: z.iso.datetime() }),
    ({ did, oldestAt }) => {
      faults.truncateTimeline(did, oldestAt);
    },
  );
  addCommand(
    'countRequests',
    accountFilterSchema.extend({ method: z.string() }),
    ({ method, did }) => ({
      count: faults.countRequests(method, did),
    }),
  );
  return router;
}
