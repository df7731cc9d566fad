/** Returns the first word of `displayName` that has a letter and is not a title such as "Dr.". */
export function getFirstName(displayName: string): string {
  const words = displayName.split(' ');
  return (
    words.find((word) => /\p{L}/u.test(word) && !/^(the|dr|prof|.*\.)$/i.test(word)) ?? displayName
  );
}
