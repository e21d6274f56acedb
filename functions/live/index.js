import { liveSessionPreview } from './liveSessionPreview.js';
import { reminderAlertJob } from './reminderAlerts.js';
import { rsvpSyncJob } from './rsvpSync.js';

export { queueReminderAlerts } from './reminderAlerts.js';
export { queueRsvpSync } from './rsvpSync.js';
export { setRsvp } from './setRsvp.js';

export const publishLiveSessionPreview = liveSessionPreview.trigger;
export const addReminderAlerts = reminderAlertJob.trigger;
export const syncRsvps = rsvpSyncJob.trigger;
