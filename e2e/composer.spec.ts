import { signInForCapture, stallRequests } from './screenshots/capture';
import { disconnectBackend, reconnectBackend, signIn } from './support/app';
import {
  getButton,
  getPostWebUrl,
  getTextField,
  IMAGE_PATH,
  listPostRecords,
  openComposer,
  pickFiles,
  shareText,
  swipeDraft,
  VIDEO_PATH,
} from './support/composer';
import { BACKEND_URL } from './support/environment';
import { createPost, createReaderAndAuthor, createUser } from './support/network';
import { expect, test } from './support/test';

const DANGER_COLOR = 'rgb(204, 47, 53)';

test('301 characters and a fifth image are refused', { tag: '@acceptance' }, async ({ page }) => {
  await signIn(page, await createUser());

  await openComposer(page, 'a'.repeat(301));
  await pickFiles(page, 'Add images', Array(5).fill(IMAGE_PATH));

  await expect(page.getByText('A post can have up to 4 images.')).toBeVisible();
  await expect(getButton(page, /^Remove image/)).toHaveCount(4);
  await expect(page.getByText('−1')).toHaveCSS('color', DANGER_COLOR);
  await expect(getButton(page, 'Post')).toBeDisabled();
});

test('the counter and Post fit a 320 pt screen at 150% text', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await signInForCapture(page, await createUser(), { textScale: 1.5 });

  await openComposer(page, 'a'.repeat(301));

  await expect(page.getByLabel('1 character too many')).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Post')).toBeInViewport({ ratio: 1 });
});

test(
  'a saved draft is restored after a restart, and posts with its image',
  { tag: '@acceptance' },
  async ({ page }) => {
    const user = await createUser();
    await signIn(page, user);
    await openComposer(page, 'one\n\ntwo');
    await pickFiles(page, 'Add images', IMAGE_PATH);
    await getButton(page, 'Add alt text for image 1').click();
    await getTextField(page, 'Description').fill('A folded corner');
    await getButton(page, 'Done').click();
    await getButton(page, 'Save draft').click();
    await expect(page).toHaveURL('/');

    await page.reload();
    await getButton(page, 'New post').click();
    await getButton(page, 'Drafts (1)').click();
    await getButton(page, /^one two/).click();

    await expect(getTextField(page)).toHaveValue('one\n\ntwo');
    await getButton(page, 'Post').click();
    await expect(page.getByText('No drafts yet.')).toBeVisible();
    expect(await listPostRecords(user)).toMatchObject([
      { text: 'one\n\ntwo', embed: { images: [{ alt: 'A folded corner' }] } },
    ]);
  },
);

test(
  'posting offline creates a draft, which posts later',
  { tag: '@acceptance' },
  async ({ page }) => {
    await signIn(page, await createUser());
    await openComposer(page, 'From the tunnel');

    await disconnectBackend(page);
    await getButton(page, 'Post').click();

    await expect(page.getByText('Offline. Your post is saved as a draft.')).toBeVisible();
    await expect(page.getByRole('status').getByText('Offline')).toBeVisible();
    await reconnectBackend(page);
    await page.goto('/drafts');
    await getButton(page, /^From the tunnel, Not posted/).click();
    await getButton(page, 'Post').click();
    await getButton(page, 'View').click();
    await expect(page.getByRole('heading', { name: 'Thread' })).toBeVisible();
    await getButton(page, 'Back').click();
    await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
    await expect(page.getByText('No drafts yet.')).not.toBeAttached();
  },
);

test('a retry after a lost response leaves one post', async ({ page }) => {
  const user = await createUser();
  await signIn(page, user);
  await page.route(
    `${BACKEND_URL}/posts`,
    async (route) =>
      route.fulfill({ response: await route.fetch(), status: 504, body: 'Gateway Timeout' }),
    { times: 1 },
  );
  await openComposer(page, 'Exactly once');
  await getButton(page, 'Post').click();
  await expect(page.getByText('Your post is saved as a draft.')).toBeVisible();

  await getButton(page, 'Post').click();

  await getButton(page, 'View').click();
  await expect(page.getByRole('heading', { name: 'Thread' })).toBeVisible();
  expect(await listPostRecords(user)).toHaveLength(1);
});

test('a restart while typing offers to continue the post', async ({ page }) => {
  await signIn(page, await createUser());
  await openComposer(page, 'Half a thought');

  await page.goto('/');
  await getButton(page, 'Continue').click();

  await expect(getTextField(page)).toHaveValue('Half a thought');
});

test('Undo restores a swiped draft', async ({ page }) => {
  await signIn(page, await createUser());
  await openComposer(page, 'Half a thought');
  await page.goto('/drafts');

  await swipeDraft(page, /^Half a thought/);
  await page.getByText('Delete', { exact: true }).click();
  await expect(page.getByText('No drafts yet.')).toBeVisible();
  await getButton(page, 'Undo').click();

  await expect(getButton(page, /^Half a thought/)).toBeVisible();
});

test('a reply appears at once in its thread', async ({ page }) => {
  const { reader, author } = await createReaderAndAuthor();
  const { uri } = await createPost(author, 'Which side is the path on?');
  await signIn(page, reader);
  await page.goto(`/thread?${new URLSearchParams({ uri })}`);

  await getButton(page, /^Reply to Ash/).click();
  await getTextField(page).fill('North, past the old mill.');
  await getButton(page, 'Post').click();

  await expect(page.getByRole('article').filter({ hasText: 'past the old mill' })).toBeVisible();
});

test("a reply raises the count on its parent's card in Following", async ({ page }) => {
  const { reader, author } = await createReaderAndAuthor();
  await createPost(author, 'Which side is the path on?');
  await signIn(page, reader);
  await expect(page.getByRole('article')).toBeVisible();
  await stallRequests(page, '/feeds/following/items*');

  await getButton(page, 'Reply').click();
  await getTextField(page).fill('North, past the old mill.');
  await getButton(page, 'Post').click();

  await expect(page.getByRole('article', { name: /1 reply/ })).toBeVisible();
});

test('a new post reaches Following without a refresh', async ({ page }) => {
  await signIn(page, await createUser());
  await openComposer(page, 'First frost');

  await getButton(page, 'Post').click();

  await expect(page.getByRole('article', { name: /First frost/ })).toBeVisible();
});

test('a thread posts with a video, a link card, a language and a reply restriction', async ({
  page,
}) => {
  const user = await createUser();
  await signIn(page, user);
  await openComposer(page, 'O comboio da noite');
  await pickFiles(page, 'Add video', VIDEO_PATH);
  await getButton(page, 'Anyone can reply').click();
  await page.getByRole('radio', { name: 'Nobody' }).click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Language: English').click();
  await page.getByRole('checkbox', { name: 'English' }).click();
  await page.getByRole('searchbox').fill('portu');
  await page.getByRole('checkbox', { name: 'Portuguese' }).click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Add another post').click();
  await getTextField(page, 'Post 2 of 2').fill('https://fieldnotes.example/night-trains');
  await expect(getButton(page, 'Remove link card')).toBeVisible();

  await getButton(page, 'Post').click();

  await expect(getButton(page, 'View')).toBeVisible();
  expect(await listPostRecords(user)).toMatchObject([
    {
      langs: ['pt'],
      reply: {},
      embed: { external: { title: expect.stringContaining('night trains') } },
    },
    { langs: ['pt'], embed: { $type: 'app.bsky.embed.video' } },
  ]);
  await getButton(page, 'New post').click();
  await expect(getButton(page, 'Language: Portuguese')).toBeVisible();
});

test(
  'a shared post link becomes a quote, and a mention completes',
  { tag: '@acceptance' },
  async ({ page }) => {
    const [user, author] = await Promise.all([createUser(), createUser('Ash Lindqvist')]);
    const { uri } = await createPost(author, 'A good map leaves things out.');
    await signIn(page, user);

    await shareText(page, getPostWebUrl(author, uri));

    await expect(page.getByLabel(/^Quoting Ash Lindqvist/)).toBeVisible();
    await expect(getButton(page, 'Remove link card')).toBeHidden();
    await getTextField(page).pressSequentially('Look, @jon');
    await getButton(page, /Jonas Berg/).click();
    await page.keyboard.type('!');
    await getButton(page, 'Post').click();
    await expect(getButton(page, 'View')).toBeVisible();
    expect(await listPostRecords(user)).toMatchObject([
      {
        text: 'Look, @jonas.test !',
        facets: [{ index: { byteStart: 6, byteEnd: 17 } }],
        embed: { record: { uri } },
      },
    ]);
  },
);
