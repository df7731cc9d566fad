import type { Page } from '@playwright/test';

import { captureScreen } from './capture';
import { expect } from '../support/test';

/** Captures the screen once it shows `text`. */
export async function captureWithText(page: Page, text: string, name: string) {
  await expect(page.getByText(text).filter({ visible: true }).last()).toBeInViewport();
  await captureScreen(page, name);
}
