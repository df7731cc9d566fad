import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

const visibleThreadUris = new Set<string>();

export function isThreadVisible(postUri: string): boolean {
  return visibleThreadUris.has(postUri);
}

/** Registers the thread of `postUri` as visible while the calling screen has focus. */
export function useVisibleThread(postUri: string): void {
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return undefined;
    visibleThreadUris.add(postUri);
    return () => void visibleThreadUris.delete(postUri);
  }, [isFocused, postUri]);
}
