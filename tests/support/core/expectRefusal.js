/** Asserts that a callable's `promise` rejects with `details.reason`, and returns the error. */
export async function expectRefusal(promise, reason) {
  const error = await promise.then(
    (result) => new Error(`the call succeeded with ${JSON.stringify(result)}`),
    (rejection) => rejection,
  );
  expect(error.details?.reason ?? error.message).toBe(reason);
  return error;
}
