import { useState } from 'react';

/** Rows are recycled, so the state names the post that the user revealed. */
export function useReveal(postUri: string): [isRevealed: boolean, revealPost: () => void] {
  const [revealedUri, setRevealedUri] = useState<string>();
  return [revealedUri === postUri, () => setRevealedUri(postUri)];
}
