/** A cashtag such as `$ACME` is written without `#`. */
export function formatHashtag(tag: string): string {
  return tag.startsWith('$') ? tag : `#${tag}`;
}
