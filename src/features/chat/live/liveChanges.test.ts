import fc from 'fast-check';

import { clearInstances } from '@/storage/instanceCache';

import { applyChanges, getLiveChangesStore, recordChatItem } from './liveChanges';

function getChanges() {
  return getLiveChangesStore('did').getState().itemsByConvoId.get('convo');
}

it('keeps the latest rev of each item, in any order and with any repetition', () => {
  const item = fc.record({ id: fc.constantFrom('a', 'b', 'c'), rev: fc.nat(9).map(String) });

  fc.assert(
    fc.property(fc.array(item), (items) => {
      clearInstances();
      const itemsByRev = [...items].sort((first, second) => first.rev - second.rev);
      const expectedItems = new Map(itemsByRev.map((latest) => [latest.id, latest])).values();

      items.forEach((change) => recordChatItem('did', 'convo', change));

      const result = applyChanges([{ items: [], requestedAtMs: 0 }], getChanges());
      expect(new Set(result)).toEqual(new Set(expectedItems));
    }),
    { seed: 7 },
  );
});

it('ignores a change that precedes the request for the pages', () => {
  recordChatItem('did', 'convo', { id: 'a', rev: '1' });

  const result = applyChanges([{ items: [], requestedAtMs: performance.now() + 1 }], getChanges());

  expect(result).toEqual([]);
});
