import type { Page } from '@playwright/test';

import { putRecords } from './network';
import type { TestUser } from './network';
import { expect } from './test';

const POST_INTERVAL_MS = 10_000;
const FIRST_POST_TIME_MS = Date.now() - 24 * 3_600_000;

/** Builds the posts "Entry first." to "Entry last."; a higher number is newer. */
export function buildNumberedPosts(first: number, last: number) {
  return Array.from({ length: last - first + 1 }, (_, index) => ({
    text: `Entry ${first + index}.`,
    createdAt: new Date(FIRST_POST_TIME_MS + (first + index) * POST_INTERVAL_MS).toISOString(),
  }));
}

export function createNumberedPosts(author: TestUser, first: number, last: number) {
  return putRecords(author, 'app.bsky.feed.post', buildNumberedPosts(first, last));
}

export function getFollowingList(page: Page) {
  return page.getByTestId('following-list');
}

/** Returns the numbered post whose top edge is nearest to the top of the list, and that distance. */
function getTopPost(page: Page) {
  return getFollowingList(page).evaluate((list) => {
    const posts = [...list.querySelectorAll('article')]
      .filter((article) => article.checkVisibility({ opacityProperty: true }))
      .map((article) => ({
        number: Number(/Entry (\d+)\./.exec(article.textContent)?.[1]),
        top: Math.round(article.getBoundingClientRect().top - list.getBoundingClientRect().top),
      }));
    return posts.sort((first, second) => Math.abs(first.top) - Math.abs(second.top))[0];
  });
}

export async function expectTopPost(page: Page, expected: { number: number; top?: number }) {
  await expect.poll(() => getTopPost(page)).toMatchObject(expected);
}

async function scrollFollowing(page: Page, distancePx: number) {
  await getFollowingList(page).hover();
  await page.mouse.wheel(0, distancePx);
}

/** Scrolls with the wheel, as a user does, until the post is at the top. */
export async function scrollToPost(page: Page, number: number) {
  const rowHeightPx = (await getFollowingList(page).getByRole('article').first().boundingBox())
    .height;
  await expect(async () => {
    const current = await getTopPost(page);
    if (current.number !== number) {
      await scrollFollowing(page, (current.number - number) * rowHeightPx + current.top);
      await expect.poll(() => getTopPost(page), { timeout: 3000 }).not.toEqual(current);
    }
    expect(current.number).toBe(number);
  }).toPass({ intervals: [200], timeout: 30_000 });
  return getTopPost(page);
}

export function waitForPositionWrite(page: Page) {
  return page.waitForResponse(
    (response) =>
      response.url().includes('/position/') &&
      response.request().method() === 'PUT' &&
      response.ok(),
    { timeout: 45_000 },
  );
}

/** Scrolls to the post and waits until the backend has that position. */
export async function readUntilPost(page: Page, number: number) {
  const sortedAt = buildNumberedPosts(number, number)[0].createdAt;
  await Promise.all([
    page.waitForResponse(
      (response) => response.ok() && response.request().postData()?.includes(sortedAt),
      { timeout: 45_000 },
    ),
    scrollToPost(page, number),
  ]);
  return getTopPost(page);
}

/** Scrolls up until `lastNumber` is rendered. Returns every pair of adjacent posts that was seen. */
export function collectAdjacentPostsUpTo(page: Page, lastNumber: number) {
  return getFollowingList(page).evaluate(
    async (list, last) => {
      const scroller = [...list.querySelectorAll('div')].find(
        (element) => getComputedStyle(element).overflowY === 'auto',
      );
      const pairs = new Set<string>();
      let numbers: number[] = [];
      while (!numbers.includes(last)) {
        scroller.scrollTop -= scroller.clientHeight * 0.75;
        await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
        const bounds = scroller.getBoundingClientRect();
        numbers = [...list.querySelectorAll('article')]
          .map((article) => ({ text: article.textContent, rect: article.getBoundingClientRect() }))
          .filter(({ rect }) => rect.bottom > bounds.top && rect.top < bounds.bottom)
          .sort((first, second) => second.rect.top - first.rect.top)
          .map(({ text }) => Number(/Entry (\d+)\./.exec(text)[1]));
        numbers.slice(1).forEach((number, index) => pairs.add(`${numbers[index]}-${number}`));
      }
      return [...pairs];
    },
    lastNumber,
    { timeout: 0 },
  );
}
