const LETTER_PATTERN = /\p{L}/u;
const PREFIX_PATTERN = /^(the|dr|prof|.*\.)$/i;

/** Returns the first word of `displayName` that has a letter and is not a prefix such as "Dr.". */
export function getFirstName(displayName: string): string {
  const words = displayName.split(' ');
  return (
    words.find((word) => LETTER_PATTERN.test(word) && !PREFIX_PATTERN.test(word)) ?? displayName
  );
}
