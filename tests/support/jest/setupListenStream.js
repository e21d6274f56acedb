// The Firestore emulator has two faults on the Listen stream. After either, a reconnect makes it send the
// current documents of every target again.
//
// - When a write and a query answer at once, it can garble a frame (firebase-tools issue 8654). gRPC reports
//   RESOURCE_EXHAUSTED, which keeps the SDK offline for a minute.
// - It can omit a write that commits while a target is being added, and reports no error.
jest.mock('@grpc/grpc-js', () => {
  const grpc = jest.requireActual('@grpc/grpc-js');
  // Node's own timers, which Jest's fake timers leave alone.
  const timers = require('node:timers');

  // Shorter than WAIT_TIMEOUT_MS, and longer than the idle period of a render measurement.
  const IDLE_TIMEOUT_MS = 25_000;
  const RECONNECT_CODES = [grpc.status.RESOURCE_EXHAUSTED, grpc.status.CANCELLED];

  /** The SDK reconnects at once after UNAVAILABLE. */
  function markAsUnavailable(error) {
    if (RECONNECT_CODES.includes(error.code)) error.code = grpc.status.UNAVAILABLE;
  }

  function cancelWhenIdle(stream) {
    const timer = timers.setTimeout(() => stream.cancel(), IDLE_TIMEOUT_MS).unref();
    const clearTimer = () => timers.clearTimeout(timer);
    stream.on('data', () => timer.refresh());
    stream.on('finish', clearTimer).on('status', clearTimer);
  }

  function loadPackageDefinition(definition) {
    const packages = grpc.loadPackageDefinition(definition);
    const client = packages.google?.firestore?.v1?.Firestore?.prototype;
    if (client) {
      const openStream = client.Listen;
      client.Listen = function openListenStream(...callArguments) {
        const stream = openStream.apply(this, callArguments);
        cancelWhenIdle(stream);
        return stream.on('error', markAsUnavailable);
      };
    }
    return packages;
  }

  return { ...grpc, loadPackageDefinition };
});
