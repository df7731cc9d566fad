import { buildThread, buildThreadEntry, buildThreadReply } from '@/testing/threadFixtures';

import { buildThreadRows, markDeletedRows } from './threadRows';

function describeReplyRows(replies, expansions = new Map()) {
  return buildThreadRows(buildThread({ replies }), expansions)
    .slice(1)
    .map((row) => {
      const parentSuffix = row.showsParent ? ` to ${row.parent.post.text}` : '';
      return `${'>'.repeat(row.indentLevel)}${row.entry?.post.text ?? row.type}${parentSuffix}`;
    });
}

function buildChain(texts) {
  return texts.map((text, index) => buildThreadReply(text, index + 1));
}

it("does not indent the author's chain", () => {
  expect(describeReplyRows(buildChain(['A1', 'A2', 'A3']))).toEqual(['A1', 'A2', 'A3']);
});

it("indents the author's answer to someone else", () => {
  expect(describeReplyRows(buildChain(['B1', 'A2']))).toEqual(['B1', '>A2']);
});

it("names the parent of a reply that the author's chain separates from it", () => {
  const replies = [
    ...buildChain(['A1', 'A2']),
    buildThreadReply('B2', 2),
    buildThreadReply('C1', 1),
  ];

  expect(describeReplyRows(replies)).toEqual(['A1', 'A2', '>B2 to A1', 'C1']);
});

it('names the parent of a reply beyond the deepest indentation', () => {
  const rows = describeReplyRows(buildChain(['B1', 'C2', 'B3', 'C4', 'B5']));

  expect(rows.slice(-2)).toEqual(['>>>C4', '>>>B5 to C4']);
});

it('inserts expanded replies below their parent', () => {
  const parent = buildThreadReply('B1', 1, true);
  const expansions = new Map([[parent.entry.uri, [buildThreadReply('C2', 1, true)]]]);

  const rows = describeReplyRows([parent, buildThreadReply('D1', 1)], expansions);

  expect(rows).toEqual(['B1', '>C2', '>moreReplies', 'D1']);
});

it('offers the parents that the response omits', () => {
  const thread = buildThread({ parents: [buildThreadEntry('B0')], hasMoreParents: true });

  const rowTypes = buildThreadRows(thread, new Map()).map((row) => row.type);

  expect(rowTypes).toEqual(['moreParents', 'parent', 'focused']);
});

it('keeps a row for a reply that the user deletes', () => {
  const replies = buildChain(['B1', 'C2']);
  const rows = buildThreadRows(buildThread({ replies }), new Map());

  const markedRows = markDeletedRows(rows, new Set([replies[0].entry.uri]));

  expect(markedRows.map(({ entry }) => entry.reason)).toEqual([undefined, 'deleted', undefined]);
});
