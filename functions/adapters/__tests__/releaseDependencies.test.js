import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import http from 'node:http';
import { json as readJson } from 'node:stream/consumers';

import { RELEASE_SETTINGS } from '../../../tests/support/releaseSettings.js';
import { createReleaseDependencies } from '../releaseDependencies.js';

const PUSH = {
  tokens: [{ token: 'token', platform: 'ios' }],
  title: 'مشق',
  body: 'Body',
  data: {},
  badge: 1,
};

describe.each(Object.keys(RELEASE_SETTINGS))('the setting %s', (name) => {
  test('names itself when it is missing', () => {
    expect(() => createReleaseDependencies({ ...RELEASE_SETTINGS, [name]: '' })).toThrow(name);
  });

  test('is listed in .env.example', () => {
    expect(readFileSync(`${__dirname}/../../.env.example`, 'utf8')).toContain(name);
  });
});

describe('sendPush', () => {
  let server;

  async function startWebhook(status) {
    const requests = [];
    server = http.createServer(async (request, response) => {
      requests.push({ authorization: request.headers.authorization, body: await readJson(request) });
      response.writeHead(status, { connection: 'close' }).end();
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const { sendPush } = createReleaseDependencies({
      ...RELEASE_SETTINGS,
      PUSH_WEBHOOK_URL: `http://127.0.0.1:${server.address().port}`,
      PUSH_WEBHOOK_TOKEN: 'secret',
    });
    return { sendPush, requests };
  }

  afterEach(() => {
    server?.close();
  });

  test('posts the push to the webhook with its token', async () => {
    const { sendPush, requests } = await startWebhook(204);

    await sendPush(PUSH);

    expect(requests).toEqual([{ authorization: 'Bearer secret', body: PUSH }]);
  });

  test('rejects when the webhook fails', async () => {
    const { sendPush } = await startWebhook(503);

    await expect(sendPush(PUSH)).rejects.toThrow('503');
  });

  test('does nothing without a webhook', async () => {
    await expect(createReleaseDependencies(RELEASE_SETTINGS).sendPush(PUSH)).resolves.toBeUndefined();
  });
});
