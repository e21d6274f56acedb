import { createS3Bucket } from './createS3Bucket.js';
import { createSmtpSender } from './createSmtpSender.js';
import { createWebhookPushSender } from './createWebhookPushSender.js';

function requireSetting(settings, name) {
  if (!settings[name]) throw new Error(`The setting ${name} is missing. See functions/.env.example.`);
  return settings[name];
}

/** `settings` maps the names in functions/.env.example to their values. */
export function createReleaseBucket(settings) {
  return createS3Bucket({
    bucketUrl: requireSetting(settings, 'BUCKET_URL'),
    publicUrl: requireSetting(settings, 'BUCKET_PUBLIC_URL'),
    region: requireSetting(settings, 'BUCKET_REGION'),
    accessKeyId: requireSetting(settings, 'BUCKET_ACCESS_KEY_ID'),
    secretAccessKey: requireSetting(settings, 'BUCKET_SECRET_ACCESS_KEY'),
  });
}

export function createReleaseDependencies(settings) {
  return {
    sendEmail: createSmtpSender({
      smtpUrl: requireSetting(settings, 'SMTP_URL'),
      from: requireSetting(settings, 'EMAIL_FROM'),
    }),
    sendPush: createWebhookPushSender({
      webhookUrl: settings.PUSH_WEBHOOK_URL,
      webhookToken: settings.PUSH_WEBHOOK_TOKEN,
    }),
    // No store is connected, so no receipt is valid. docs/deployment.md describes the verifier that goes here.
    verifyReceipt: async () => null,
    mediaBucket: createReleaseBucket(settings),
  };
}
