import { isSameDay } from 'date-fns/isSameDay';

import { MINUTE_MS } from '../../functions/shared/time';

/** A message that follows the previous one by at least this long shows its time. */
const TIME_SEPARATOR_MIN_GAP_MS = 20 * MINUTE_MS;

// A list re-renders every row whose object changes, so an unchanged row keeps its identity.
const rowsByMessage = new WeakMap();

function getSeparator(message, previousMessage) {
  if (!previousMessage || !isSameDay(message.createdAt, previousMessage.createdAt)) return 'day';
  return message.createdAt - previousMessage.createdAt >= TIME_SEPARATOR_MIN_GAP_MS ? 'time' : null;
}

/**
 * Returns one `{ id, message, separator, startsRun }` per message, oldest first like `messages`.
 * `separator` ('day', 'time' or null) goes above it; a run is one sender's consecutive messages.
 */
export function buildMessageRows(messages) {
  return messages.map((message, index) => {
    const previousMessage = messages[index - 1];
    const separator = getSeparator(message, previousMessage);
    const startsRun = separator !== null || previousMessage.senderId !== message.senderId;

    const cachedRow = rowsByMessage.get(message);
    if (cachedRow?.separator === separator && cachedRow.startsRun === startsRun) return cachedRow;

    const row = { id: message.id, message, separator, startsRun };
    rowsByMessage.set(message, row);
    return row;
  });
}
