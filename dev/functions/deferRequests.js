import { subscribe } from 'node:diagnostics_channel';

/**
 * The emulator's single worker receives a function's name over IPC and its request over HTTP. When both are
 * waiting, Node can read the request first, and the previous function handles it. This holds each request's
 * body for one whole turn of the event loop, in which the name is read.
 */
export function deferRequests() {
  subscribe('http.server.request.start', ({ request }) => {
    request.pause();
    setImmediate(() => setImmediate(() => request.resume()));
  });
}
