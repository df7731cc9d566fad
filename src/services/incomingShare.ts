import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';

import type { LocalFile } from './convertImage';

export interface SharedContent {
  text: string;
  files: LocalFile[];
}

/** What another app has sent through the system's share sheet. */
export interface IncomingShare {
  readContent(): SharedContent;
  /** The shared files must be copied first. */
  clearContent(): void;
}

/** Some apps send a URL both on its own and inside the text. */
function joinDistinctTexts(texts: string[]): string {
  const distinctTexts = [...new Set(texts)];
  return distinctTexts
    .filter((text) => !distinctTexts.some((other) => other !== text && other.includes(text)))
    .join('\n');
}

export const incomingShare: IncomingShare = {
  readContent() {
    const texts: string[] = [];
    const files: LocalFile[] = [];
    for (const { shareType, value, mimeType } of getSharedPayloads()) {
      if (shareType === 'text' || shareType === 'url') texts.push(value.trim());
      else files.push({ uri: value, mime: mimeType ?? `${shareType}/*` });
    }
    return { text: joinDistinctTexts(texts), files };
  },

  clearContent: clearSharedPayloads,
};
