export { deleteReplacedDeviceTokens } from './deleteReplacedDeviceTokens.js';
export { markAllAlertsRead } from './markAllAlertsRead.js';
export { sendAlertPush } from './sendAlertPush.js';
