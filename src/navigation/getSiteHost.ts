export function getSiteHost(url: URL): string {
  return url.hostname.replace(/^www\./, '');
}
