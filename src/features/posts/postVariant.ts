/**
 * A thread is about its `focused` post. A `parent` and a `notification` are indented beside the
 * avatar, and a line joins a `parent` to the reply below it.
 */
export type PostVariant = 'standard' | 'focused' | 'reply' | 'parent' | 'notification';

export function isIndented(variant: PostVariant): variant is 'parent' | 'notification' {
  return variant === 'parent' || variant === 'notification';
}
