import { buildActor } from '@/testing/fixtures';

import { filterConversations } from './filterConversations';

const conversations = [
  { name: 'Inês Costa', members: [buildActor({ displayName: 'Inês Costa', handle: 'rail.test' })] },
  { name: 'Ridge walkers', members: [buildActor({ displayName: 'Jonas Berg' })] },
];

it.each([
  ['INES ', 'Inês Costa'],
  ['\u202A@Rail.test\u202C', 'Inês Costa'],
  ['jonas', 'Ridge walkers'],
])('matches %j to %s', (searchText, name) => {
  expect(filterConversations(conversations, searchText)).toMatchObject([{ name }]);
});
