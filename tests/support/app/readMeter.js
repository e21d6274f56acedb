/** What the app has asked of Firestore since `resetReadMeter`. */
export const readMeter = { documentCount: 0, pendingCount: 0, listenerCount: 0, heldReads: null };

export function resetReadMeter() {
  Object.assign(readMeter, { documentCount: 0, heldReads: null });
}

/** Makes each one-time read wait for `releaseHeldReads`, so that a test can count round trips. */
export function holdReads() {
  readMeter.heldReads = [];
}

/** Makes one round trip: the reads that the app can start now go out together, and later ones wait. */
export async function releaseHeldReads() {
  // Lets the app react to the previous answers first; a batching loader waits for the end of the tick.
  await new Promise((resolve) => setTimeout(resolve));
  return Promise.all(readMeter.heldReads.splice(0).map((sendRead) => sendRead()));
}

// Firestore bills one read for a count, and for a query that matches nothing.
function countDocuments(snapshot) {
  readMeter.documentCount += Math.max(1, snapshot.size ?? 1);
}

function meterRead(readFromServer) {
  async function sendRead(source) {
    readMeter.pendingCount += 1;
    try {
      const snapshot = await readFromServer(source);
      countDocuments(snapshot);
      return snapshot;
    } finally {
      readMeter.pendingCount -= 1;
    }
  }

  return (source) => {
    if (!readMeter.heldReads) return sendRead(source);
    return new Promise((resolve, reject) => {
      readMeter.heldReads.push(() => sendRead(source).then(resolve, reject));
    });
  };
}

/** Counts the first result of each listener. */
function meterListener(onSnapshot) {
  return (source, options, onNext, onError) => {
    let isPending = true;
    function settleListener() {
      if (isPending) readMeter.pendingCount -= 1;
      isPending = false;
    }

    function handleSnapshot(snapshot) {
      if (isPending && !snapshot.metadata.fromCache) {
        countDocuments(snapshot);
        settleListener();
      }
      onNext(snapshot);
    }

    readMeter.pendingCount += 1;
    readMeter.listenerCount += 1;
    const unsubscribe = onSnapshot(source, options, handleSnapshot, onError);
    return () => {
      settleListener();
      readMeter.listenerCount -= 1;
      unsubscribe();
    };
  };
}

/** Returns the `firebase/firestore` module with its reads counted. Pass it to jest.mock. */
export function meterFirestore(firestore) {
  return {
    ...firestore,
    getCountFromServer: meterRead(firestore.getCountFromServer),
    getDocFromServer: meterRead(firestore.getDocFromServer),
    getDocsFromServer: meterRead(firestore.getDocsFromServer),
    onSnapshot: meterListener(firestore.onSnapshot),
  };
}
