const HTTP_SCHEME_PATTERN = /^https?:\/\//i;

/** Link targets are limited to HTTP(S), because other schemes run scripts or open other apps. */
export function isHttpUrl(uri: string): boolean {
  return HTTP_SCHEME_PATTERN.test(uri) && URL.canParse(uri);
}
