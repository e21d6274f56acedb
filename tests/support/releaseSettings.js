/** A complete set of the settings that the release functions require. None names a real server. */
export const RELEASE_SETTINGS = {
  SMTP_URL: 'smtp://mail.mashq.test',
  EMAIL_FROM: 'Mashq <no-reply@mashq.test>',
  BUCKET_URL: 'https://s3.mashq.test/media',
  BUCKET_PUBLIC_URL: 'https://media.mashq.test',
  BUCKET_REGION: 'us-east-1',
  BUCKET_ACCESS_KEY_ID: 'test-key-id',
  BUCKET_SECRET_ACCESS_KEY: 'test-secret',
};
