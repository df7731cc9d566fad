import { signIn } from './support/app';
import { createReaderAndAuthor } from './support/network';
import { createPortraitPost, pressButton, shareArchiveLink } from './support/settings';
import { expect, test } from './support/test';

test('a shared archive opens without an account until it is deleted', async ({
  page,
  openDevice,
}) => {
  const { reader, author } = await createReaderAndAuthor();
  await createPortraitPost(author, 'For the record');
  await signIn(page, reader);
  await pressButton(page, 'Share');
  await page.getByRole('button', { name: 'Archive thread' }).click();
  await pressButton(page, 'Create archive');
  const archiveUrl = await shareArchiveLink(page);

  const visitor = await openDevice();
  await visitor.goto(archiveUrl);
  await expect(visitor.getByText('For the record')).toBeVisible();
  await expect(visitor.getByAltText('A folded corner')).toHaveJSProperty('naturalWidth', 1024);

  await page.goto('/settings/archives');
  await page.getByRole('button', { name: 'For the record' }).click();
  await pressButton(page, 'Delete archive');
  await pressButton(page, 'Delete');
  await expect(page.getByText('No archives yet')).toBeVisible();

  await visitor.reload();
  await expect(visitor.getByRole('heading', { name: "This archive isn't here" })).toBeVisible();
});
