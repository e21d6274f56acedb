export const PROJECT_ID = 'demo-mashq';
export const LOOPBACK_HOST = '127.0.0.1';

/** Returns the variables that point the Admin SDK and the fake dependencies at `suite`. */
export function getSuiteEnvironment({ directory, ports }) {
  return {
    GCLOUD_PROJECT: PROJECT_ID,
    METADATA_SERVER_DETECTION: 'none',
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    MASHQ_FUNCTIONS_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.functions}`,
    MASHQ_SMTP_URL: `smtp://${LOOPBACK_HOST}:${ports.smtp}`,
    MASHQ_SUITE_DIRECTORY: directory,
  };
}
