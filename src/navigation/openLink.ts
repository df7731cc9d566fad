import { router } from 'expo-router';
import { getCustomTabsSupportingBrowsersAsync, openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { confirmAction } from '@/components/dialog';
import { showFailureToast } from '@/components/toast';

import { getLinkRoute } from './getLinkRoute';
import { getSiteHost } from './getSiteHost';
import { parseLink, parseWebUrl } from './parseLink';

/** Accepts any top-level domain, because a list of them would let an unlisted one pass unchecked. */
const HOST_PATTERN = /(?:[\p{L}\p{M}\d-]+\.)+\p{L}{2,}/u;

function showLinkFailure(): void {
  showFailureToast("Couldn't open that link.");
}

/** Returns a host that `displayText` names and that is not the host of `destination`. */
function findMismatchedHost(displayText: string, destination: URL): string | undefined {
  const visibleText = displayText
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\p{Cf}/gu, '');
  return visibleText
    .split(/\s+/)
    .flatMap((word) => HOST_PATTERN.exec(word)?.[0] ?? [])
    .flatMap((host) => parseWebUrl(host) ?? [])
    .map(getSiteHost)
    .find((host) => host !== getSiteHost(destination));
}

async function confirmDestination(displayText: string, destination: URL): Promise<boolean> {
  const mismatchedHost = findMismatchedHost(displayText, destination);
  if (!mismatchedHost) return true;
  // The phone's `URL` keeps a Unicode host, whose lookalike letters only encoding exposes.
  const destinationHost = encodeURI(getSiteHost(destination));
  return confirmAction({
    title: 'This link goes somewhere else',
    message: `It says ${mismatchedHost}, but it opens ${destinationHost}.`,
    confirmLabel: 'Open link',
  });
}

/** Without a named browser, Android can hand a `bsky.app` link back to this app. */
async function findBrowserPackage(): Promise<string | undefined> {
  if (Platform.OS !== 'android') return undefined;
  return (await getCustomTabsSupportingBrowsersAsync()).preferredBrowserPackage;
}

/** Opens `url` in the browser, even if the app has a screen for it. */
export async function openInBrowser(url: string): Promise<void> {
  try {
    await openBrowserAsync(url, { browserPackage: await findBrowserPackage() });
  } catch {
    showLinkFailure();
  }
}

/**
 * Opens a Bluesky link in the app and any other web link in the browser. Asks first if
 * `displayText` names another host than the one that `url` leads to.
 */
export async function openLink(url: string, displayText = ''): Promise<void> {
  const destination = parseWebUrl(url);
  if (destination && !(await confirmDestination(displayText, destination))) return;

  const link = parseLink(url);
  if (link && link.type !== 'starterPack') router.push(getLinkRoute(link));
  else if (destination) await openInBrowser(destination.href);
  else showLinkFailure();
}
