import { onDocumentCreated } from 'firebase-functions/v2/firestore';

// The server half of waitForTriggers in dev/emulators/waitForTriggers.mjs.

let invocationCount = 0;

export function countInvocations(cloudFunctions) {
  return Object.fromEntries(
    Object.entries(cloudFunctions).map(([name, cloudFunction]) => [
      name,
      new Proxy(cloudFunction, {
        apply(target, thisArgument, argumentList) {
          invocationCount += 1;
          return Reflect.apply(target, thisArgument, argumentList);
        },
      }),
    ]),
  );
}

export const acknowledgeQueueMarker = onDocumentCreated('devQueueMarkers/{markerId}', ({ data }) =>
  data.ref.update({ invocationCount }),
);
