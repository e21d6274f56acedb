import { liveSessionPreview } from './liveSessionPreview.js';
import { reminderAlertJob } from './reminderAlertJob.js';

export { queueReminderAlerts } from './queueReminderAlerts.js';
export { setRsvp } from './setRsvp.js';

export const publishLiveSessionPreview = liveSessionPreview.trigger;
export const addReminderAlerts = reminderAlertJob.trigger;
