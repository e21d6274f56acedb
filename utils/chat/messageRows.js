import { isSameDay } from 'date-fns/isSameDay';

import { MINUTE_MS } from '../../functions/shared/time';

/** After a pause this long, the next message shows its time. */
const PAUSE_MIN_MS = 20 * MINUTE_MS;

// A list re-renders every row whose object changes, so a message keeps its row while the row holds true.
const rowsByMessage = new WeakMap();

function getSeparator(message, previousMessage) {
  if (!previousMessage || !isSameDay(message.createdAt, previousMessage.createdAt)) return 'day';
  return message.createdAt - previousMessage.createdAt >= PAUSE_MIN_MS ? 'time' : null;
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

    const knownRow = rowsByMessage.get(message);
    if (knownRow?.separator === separator && knownRow.startsRun === startsRun) return knownRow;

    const row = { id: message.id, message, separator, startsRun };
    rowsByMessage.set(message, row);
    return row;
  });
}
