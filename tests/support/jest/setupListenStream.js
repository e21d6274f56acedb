// When a write and a query answer at once, the Firestore emulator can garble a frame of the Listen stream
// (firebase-tools issue 8654). gRPC reports RESOURCE_EXHAUSTED, which keeps the SDK offline for a minute.
// Reported as UNAVAILABLE, the stream reconnects at once and resumes its targets.
jest.mock('@grpc/grpc-js', () => {
  const grpc = jest.requireActual('@grpc/grpc-js');

  function markAsUnavailable(error) {
    if (error.code === grpc.status.RESOURCE_EXHAUSTED) error.code = grpc.status.UNAVAILABLE;
  }

  function loadPackageDefinition(definition) {
    const packages = grpc.loadPackageDefinition(definition);
    const client = packages.google?.firestore?.v1?.Firestore?.prototype;
    if (client) {
      const openStream = client.Listen;
      client.Listen = function openListenStream(...callArguments) {
        return openStream.apply(this, callArguments).on('error', markAsUnavailable);
      };
    }
    return packages;
  }

  return { ...grpc, loadPackageDefinition };
});
