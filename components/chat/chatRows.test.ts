import { buildChatRows } from './chatRows';

/** `localTime` has no offset, so the tests hold in any time zone. */
function buildMessage(userId, localTime) {
  return { id: localTime, userId, at: `2027-01-${localTime}`, clientMessageId: null };
}

function listOldestFirst(messages, property) {
  return buildChatRows(messages, [])
    .map((row) => row[property])
    .reverse();
}

it('groups the messages of one author until another writes', () => {
  const messages = [
    buildMessage('a', '10T12:00'),
    buildMessage('a', '10T12:01'),
    buildMessage('b', '10T12:02'),
  ];

  expect(listOldestFirst(messages, 'isLastOfGroup')).toEqual([false, true, true]);
});

it('starts a new group after five minutes', () => {
  const messages = [buildMessage('a', '10T12:00'), buildMessage('a', '10T12:05')];

  expect(listOldestFirst(messages, 'isFirstOfGroup')).toEqual([true, true]);
});

it('starts a new day at local midnight', () => {
  const messages = [
    buildMessage('a', '10T23:58'),
    buildMessage('a', '10T23:59'),
    buildMessage('a', '11T00:00'),
  ];

  expect(listOldestFirst(messages, 'isFirstOfDay')).toEqual([true, false, true]);
});

it('shows a message once when it is stored but not yet acknowledged', () => {
  const stored = { ...buildMessage('a', '10T12:00'), clientMessageId: 'first' };
  const outgoing = { userId: 'a', at: stored.at, clientMessageId: 'first' };

  expect(buildChatRows([stored], [outgoing]).map((row) => row.message)).toEqual([stored]);
});
