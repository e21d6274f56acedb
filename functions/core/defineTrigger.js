import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/v2/firestore';
import { onSchedule } from 'firebase-functions/v2/scheduler';

import { toDocument } from './documents.js';

// Events repeat and arrive out of order. A handler re-reads its source inside a transaction, and uses
// `before` and `after` only to skip events that cannot matter to it.

/** Runs `handler({ params, before, after, dependencies })` on every write to `document`. */
export function defineWriteTrigger({ document, handler }) {
  function createFunction({ dependencies }) {
    return onDocumentWritten({ document, retry: true }, ({ params, data }) =>
      handler({ params, before: toDocument(data.before), after: toDocument(data.after), dependencies }),
    );
  }

  return { kind: 'trigger', document, handler, createFunction };
}

/** Runs `handler({ params, after, dependencies })` when `document` is created. */
export function defineCreateTrigger({ document, handler }) {
  function createFunction({ dependencies }) {
    return onDocumentCreated({ document, retry: true }, ({ params, data }) =>
      handler({ params, after: toDocument(data), dependencies }),
    );
  }

  return { kind: 'trigger', document, handler, createFunction };
}

/** Runs `handler({ nowMs, dependencies })` on `schedule`, such as "every 5 minutes". */
export function defineSchedule({ schedule, handler }) {
  function createFunction({ dependencies }) {
    return onSchedule(schedule, () => handler({ nowMs: Date.now(), dependencies }));
  }

  return { kind: 'schedule', schedule, handler, createFunction };
}
