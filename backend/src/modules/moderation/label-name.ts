import type { InterpretedLabelValueDefinition } from '@bsky/sdk/moderation';

import { stripBidiControls } from '../rich-text/bidi-controls.js';

/** The network's global labels, whose definitions carry no name. */
const GLOBAL_LABEL_NAMES = new Map([
  ['!hide', 'Hidden by moderators'],
  ['!warn', 'Content warning'],
  ['porn', 'Adult content'],
  ['sexual', 'Sexually suggestive'],
  ['nudity', 'Nudity'],
  ['graphic-media', 'Graphic media'],
  ['gore', 'Graphic media'],
]);

export function getLabelName({ identifier, locales }: InterpretedLabelValueDefinition): string {
  const locale = locales.find(({ lang }) => lang.startsWith('en')) ?? locales[0];
  return stripBidiControls(locale?.name ?? GLOBAL_LABEL_NAMES.get(identifier) ?? identifier);
}
