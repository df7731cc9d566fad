export const USERNAMES = [
  'maya',
  'jonas',
  'ines',
  'theo',
  'sam',
  'priya',
  'joy',
  'atlas',
  'bookclub',
  'astrid',
  'kwame',
  'wilhelmina',
  'layla',
  'yuki',
  'lena',
  'mateo',
  'ronan',
  'odile',
  'ruth',
  'callum',
  'nadia',
  'felix',
  'quietreader',
  'brad',
  'gary',
  'victor',
  'prizedraw',
] as const;

export type Username = (typeof USERNAMES)[number];

export function getHandle(username: Username): string {
  return `${username}.test`;
}
