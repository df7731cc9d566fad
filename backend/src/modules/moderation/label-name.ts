import type { InterpretedLabelValueDefinition } from '@bsky/sdk/moderation';

import { stripBidiControls } from '../rich-text/bidi-controls.js';

interface LabelText {
  name: string;
  description?: string;
}

/** The network's global labels, whose definitions carry no text. */
const GLOBAL_LABEL_TEXTS = new Map<string, LabelText>([
  ['!hide', { name: 'Hidden by moderators' }],
  ['!warn', { name: 'Content warning' }],
  ['porn', { name: 'Adult content', description: 'Explicit sexual images.' }],
  ['sexual', { name: 'Sexually suggestive', description: 'Suggestive images without nudity.' }],
  ['nudity', { name: 'Nudity', description: 'Non-sexual nudity, such as in art.' }],
  ['graphic-media', { name: 'Graphic media', description: 'Violent or disturbing images.' }],
  ['gore', { name: 'Graphic media' }],
]);

function getLabelText({ identifier, locales }: InterpretedLabelValueDefinition): LabelText {
  const locale = locales.find(({ lang }) => lang.startsWith('en')) ?? locales[0];
  return locale ?? GLOBAL_LABEL_TEXTS.get(identifier) ?? { name: identifier };
}

export function getLabelName(definition: InterpretedLabelValueDefinition): string {
  return stripBidiControls(getLabelText(definition).name);
}

export function getLabelDescription(definition: InterpretedLabelValueDefinition): string {
  return getLabelText(definition).description ?? '';
}
