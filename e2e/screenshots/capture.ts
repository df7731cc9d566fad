import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { signIn } from '../support/app';
import type { Login } from '../support/app';
import { BACKEND_URL, ROOT_DIRECTORY } from '../support/environment';
import { expect, test } from '../support/test';

const STABILITY_INTERVAL_MS = 250;

/** Signs in with the project's settings, such as its text size, plus `settings`. */
export async function signInForCapture(page: Page, login: Login, settings: object = {}) {
  await signIn(page, login);
  const state = { ...test.info().project.metadata.settings, ...settings };
  if (Object.keys(state).length === 0) return;
  await page.evaluate(
    (json) => {
      const [{ did }] = JSON.parse(localStorage.accounts).state.accounts;
      localStorage.setItem(`${did}/settings`, json);
    },
    JSON.stringify({ version: 1, state }),
  );
  await page.reload();
}

/** Leaves requests to `pathGlob` unanswered, for a loading state. */
export async function stallRequests(page: Page, pathGlob: string) {
  await page.route(`${BACKEND_URL}${pathGlob}`, () => undefined);
}

export async function failRequests(page: Page, pathGlob: string, code = 'UPSTREAM_UNAVAILABLE') {
  await page.route(`${BACKEND_URL}${pathGlob}`, (route) =>
    route.fulfill({ status: 502, json: { error: { code, message: 'Injected failure' } } }),
  );
}

async function waitUntilStable(page: Page) {
  await page.waitForFunction(
    (previous) => {
      // A lazy image outside the viewport would never complete.
      for (const image of document.images) image.loading = 'eager';
      const isUnchanged = previous.markup === document.body.innerHTML;
      previous.markup = document.body.innerHTML;
      return (
        isUnchanged &&
        [...document.images].every((image) => image.complete || !image.checkVisibility())
      );
    },
    { markup: '' },
    { polling: STABILITY_INTERVAL_MS },
  );
}

/** Saves `screenshots/<project>/<name>.png`, and fails on a serious accessibility finding. */
export async function captureScreen(page: Page, name: string) {
  await waitUntilStable(page);
  await page.screenshot({
    path: path.join(ROOT_DIRECTORY, 'screenshots', test.info().project.name, `${name}.png`),
  });

  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 300)} ${nodes[0]?.failureSummary}`);
  expect.soft(findings, `accessibility of ${name}`).toEqual([]);
}
