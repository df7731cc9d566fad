import type { Conversation } from '@/api/generated/types.gen';

/** Ignores case, accents, full-width forms and the invisible characters that pasting adds. */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036F\p{Cf}]/gu, '')
    .toLowerCase();
}

/** Matches a chat's name, and the names and handles of its listed members. */
export function filterConversations(
  conversations: Conversation[],
  searchText: string,
): Conversation[] {
  const term = normalizeSearchText(searchText).trim();
  if (term === '') return conversations;

  return conversations.filter(({ name, members }) =>
    [name, ...members.flatMap(({ displayName, handle }) => [displayName, `@${handle}`])].some(
      (text) => normalizeSearchText(text).includes(term),
    ),
  );
}
