import { beforeEach, describe, expect, it } from 'vitest';

import { createFollow, createLike, createPost } from '../support/records.js';
import { fakeNetwork } from '../support/test-backend.js';
import { createTestAccount, createTestUser } from '../support/test-user.js';

const LIST_METHOD = 'app.bsky.notification.listNotifications';

let user;
let sender;

beforeEach(async () => {
  [user, sender] = await Promise.all([createTestUser(), createTestAccount()]);
});

describe('GET /notifications', () => {
  it('maps a reason that it does not know to unknown', async () => {
    const record = await createPost(sender, 'Hello');
    fakeNetwork.seedTarget.addNotification(user.did, record.uri, 'poll-ended');

    const { body } = await user.api.get('/notifications');

    expect(body.items).toMatchObject([{ reason: 'unknown', author: { did: sender.did } }]);
  });

  it('drops a malformed notification and keeps the page', async () => {
    await createLike(sender, await createPost(user, 'Hello'));
    await createFollow(sender, user);
    fakeNetwork.faults.add({ type: 'malformedItem', method: LIST_METHOD, did: user.did });

    const { body } = await user.api.get('/notifications');

    expect(body.items).toHaveLength(1);
  });
});
