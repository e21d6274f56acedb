const REQUEST_TIMEOUT_MS = 10_000;

/** Returns `sendPush`, which POSTs each push as JSON to `webhookUrl`, or does nothing without one. */
export function createWebhookPushSender({ webhookUrl, webhookToken }) {
  return async function sendPush(push) {
    if (!webhookUrl) return;

    const response = await fetch(webhookUrl, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        ...(webhookToken && { Authorization: `Bearer ${webhookToken}` }),
      },
      body: JSON.stringify(push),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`PUSH_WEBHOOK_URL responded with status ${response.status}`);
  };
}
