import { createSmtpSender } from '../../functions/adapters/createSmtpSender.js';
import { createReleaseBucket } from '../../functions/adapters/releaseDependencies.js';
import { appendRecord, readRecords } from '../emulators/records.mjs';

const FAKE_RECEIPT_PATTERN = /^dev-receipt:([^:]+):(\d+)$/;

// The fake MediaStore keeps its files on the phone, so this bucket only records URLs.
const fakeBucket = {
  getUrlPrefix: () => 'file://',

  async createUploadUrl({ url }) {
    appendRecord(process.env.MASHQ_SUITE_DIRECTORY, 'uploadedFiles', url);
    return url;
  },

  async listFileUrls({ urlPrefix, afterUrl = '', maxCount }) {
    return readRecords(process.env.MASHQ_SUITE_DIRECTORY, 'uploadedFiles')
      .filter((url) => url.startsWith(urlPrefix) && url > afterUrl)
      .sort()
      .slice(0, maxCount);
  },

  async deleteFile(url) {
    appendRecord(process.env.MASHQ_SUITE_DIRECTORY, 'deletedFiles', url);
  },
};

/** `MASHQ_SMTP_URL` and `MASHQ_SUITE_DIRECTORY` come from dev/emulators/suiteEnvironment.mjs. */
export const fakeDependencies = {
  sendEmail(email) {
    const from = 'Mashq <no-reply@mashq.test>';
    return createSmtpSender({ smtpUrl: process.env.MASHQ_SMTP_URL, from })(email);
  },

  async sendPush(push) {
    console.info(`Push to ${push.tokens.length} device(s): ${push.title} — ${push.body}`);
    appendRecord(process.env.MASHQ_SUITE_DIRECTORY, 'pushes', push);
  },

  async verifyReceipt(receipt) {
    const match = FAKE_RECEIPT_PATTERN.exec(receipt);
    return match && { subscriptionId: match[1], expiresAtMs: Number(match[2]) };
  },

  // `npm run test:storage` tests the release adapter.
  mediaBucket: process.env.MASHQ_USES_RELEASE_BUCKET ? createReleaseBucket(process.env) : fakeBucket,
};
