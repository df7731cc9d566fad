import { signIn } from './support/app';
import { createUser } from './support/network';
import { createPortraitPost, exportBackup } from './support/settings';
import { expect, test } from './support/test';

test(
  'Export creates a backup file and offers it to the share sheet',
  { tag: '@acceptance' },
  async ({ page }) => {
    const user = await createUser();
    await createPortraitPost(user, 'Worth keeping');
    await signIn(page, user);
    await page.goto('/settings/backup');

    const files = await exportBackup(page);

    await expect(page.getByRole('heading', { name: 'Your backup is ready' })).toBeVisible();
    expect(String(files['index.html'])).toContain('Worth keeping');
    expect(Object.keys(files)).toEqual(
      expect.arrayContaining([
        'repository.car',
        'chats.jsonl',
        'dogear/drafts.json',
        expect.stringMatching(/^media\/.+\.png$/),
      ]),
    );
  },
);
