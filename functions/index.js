import { initializeApp } from 'firebase-admin/app';
import { defineSecret, defineString } from 'firebase-functions/params';
import { onInit } from 'firebase-functions/v2/core';
import { setGlobalOptions } from 'firebase-functions/v2/options';

import { createReleaseDependencies } from './adapters/releaseDependencies.js';
import { createFunctions } from './createFunctions.js';

// A declared parameter makes `firebase deploy` ask for it by name when it is missing.
const REQUIRED_SETTINGS = [
  'EMAIL_FROM',
  'BUCKET_URL',
  'BUCKET_PUBLIC_URL',
  'BUCKET_REGION',
  'BUCKET_ACCESS_KEY_ID',
];
const SECRETS = ['SMTP_URL', 'BUCKET_SECRET_ACCESS_KEY'];

REQUIRED_SETTINGS.forEach((name) => defineString(name));
setGlobalOptions({
  region: defineString('DEPLOY_REGION'),
  secrets: SECRETS.map((name) => defineSecret(name)),
});
initializeApp();

// The CLI loads this file without the settings, so they are read when an instance starts.
const dependencies = {};
onInit(() => Object.assign(dependencies, createReleaseDependencies(process.env)));

export const api = createFunctions(dependencies);
