import { buildChatRows } from './chatRows';

function buildMessage(localTime, fields) {
  return {
    type: 'message',
    id: localTime,
    sentAt: new Date(localTime).toISOString(),
    senderDid: 'ash',
    ...fields,
  };
}

function listTypes(rows) {
  return rows.map(({ type }) => type);
}

const messagesAroundMidnight = [buildMessage('2027-01-01T23:59'), buildMessage('2027-01-02T00:01')];

it("starts each of the device's calendar days with a separator", () => {
  expect(listTypes(buildChatRows(messagesAroundMidnight, [], false))).toEqual([
    'separator',
    'message',
    'separator',
    'message',
  ]);
});

it('omits the first separator while older history remains', () => {
  expect(listTypes(buildChatRows(messagesAroundMidnight, [], true))).toEqual([
    'message',
    'separator',
    'message',
  ]);
});

it('separates messages that are an hour apart', () => {
  const messages = [buildMessage('2027-01-02T10:00'), buildMessage('2027-01-02T11:00')];

  expect(listTypes(buildChatRows(messages, [], true))).toEqual(['message', 'separator', 'message']);
});

it('starts a run at another sender or after a pause', () => {
  const messages = [
    buildMessage('2027-01-02T10:00'),
    buildMessage('2027-01-02T10:01'),
    buildMessage('2027-01-02T11:00'),
    buildMessage('2027-01-02T11:01', { senderDid: 'joy' }),
  ];

  expect(buildChatRows(messages, [], true).map(({ isRunStart }) => isRunStart)).toEqual([
    true,
    false,
    true,
    true,
  ]);
});

it('shows an unsent message once if it has arrived after all', () => {
  const message = buildMessage('2027-01-02T10:00', { clientId: 'client' });

  expect(listTypes(buildChatRows([message], [{ clientId: 'client' }], true))).toEqual(['message']);
});
