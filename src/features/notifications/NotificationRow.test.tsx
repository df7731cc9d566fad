import { screen } from '@testing-library/react-native';

import { buildPost } from '@/testing/fixtures';
import { buildNotification } from '@/testing/notificationFixtures';
import { renderWithAccount } from '@/testing/renderWithAccount';
import { signInTestAccount } from '@/testing/testAccount';

import { groupNotifications } from './groupNotifications';
import { NotificationRow } from './NotificationRow';

async function renderRow(items, posts = [buildPost()]) {
  const { services } = await signInTestAccount();
  const [group] = groupNotifications([{ items, posts }]);
  renderWithAccount(<NotificationRow group={group} />, services);
}

describe('NotificationRow', () => {
  it.each([
    ['like', /^Person 0 liked your post, A good map/],
    ['repost-via-repost', /^Person 0 reposted your repost/],
    ['quote', /^quoted you, Ash Lindqvist, A good map/],
    ['verified', /^Person 0 verified you/],
    ['unknown', /^Person 0 sent you a notification/],
  ])('describes the reason %s to a screen reader', async (reason, label) => {
    await renderRow([buildNotification(0, { reason })]);

    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  });

  it('describes a like without a post as a like of a feed', async () => {
    await renderRow([buildNotification(0)], []);

    expect(await screen.findByLabelText(/liked your feed/)).toBeOnTheScreen();
  });

  it('says that a row is unread', async () => {
    await renderRow([buildNotification(0, { isRead: false })]);

    expect(await screen.findByLabelText(/^Unread, Person 0/)).toBeOnTheScreen();
  });

  it("offers a group's inner controls as custom actions", async () => {
    await renderRow([buildNotification(0), buildNotification(1)]);

    const row = await screen.findByLabelText(/Person 0 and 1 other liked/);

    expect(row.props.accessibilityActions.map(({ label }) => label)).toEqual([
      'Open profile',
      'See all likes',
    ]);
  });
});
