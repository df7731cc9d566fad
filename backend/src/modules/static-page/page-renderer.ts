import { copyFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

import { Eta } from 'eta';

/** Outside `src/`, so that the same relative path holds from `dist/`. */
const TEMPLATE_DIRECTORY = path.join(import.meta.dirname, '../../../templates');

const require = createRequire(import.meta.url);

export const MARK_FILE = path.join(TEMPLATE_DIRECTORY, 'mark.svg');
export const FONT_FILES = {
  medium: require.resolve('@expo-google-fonts/nunito/500Medium/Nunito_500Medium.ttf'),
  extraBold: require.resolve('@expo-google-fonts/nunito/800ExtraBold/Nunito_800ExtraBold.ttf'),
};
const ASSET_FILES = [
  path.join(TEMPLATE_DIRECTORY, 'page.css'),
  MARK_FILE,
  ...Object.values(FONT_FILES),
];

const eta = new Eta({ views: TEMPLATE_DIRECTORY, cache: true });

/** Copies the stylesheet, fonts and mark that the pages in `outputDirectory` refer to. */
export async function copyPageAssets(outputDirectory: string): Promise<void> {
  for (const file of ASSET_FILES) {
    await copyFile(file, path.join(outputDirectory, path.basename(file)));
  }
}

/** Eta escapes every interpolated value. */
export function renderPage(
  templateName: 'archive' | 'archive-not-found' | 'backup',
  data: object,
): string {
  return eta.render(templateName, data);
}
