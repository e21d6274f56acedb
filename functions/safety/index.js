import { postAlertsDeletionJob } from './postAlertsDeletionJob.js';
import { reportSettlementJob } from './settleReports.js';

export { alertModerators } from './alertModerators.js';
export { applyModerationAction } from './applyModerationAction.js';
export { createReport } from './createReport.js';
export { applyBlock, applyHiddenTarget } from './hiddenContent.js';
export { reinstateMember } from './reinstateMember.js';
export { screenComment, screenPost } from './screenContent.js';
export { updateTermList } from './updateTermList.js';

export const deletePostAlerts = postAlertsDeletionJob.trigger;
export const settleRemainingReports = reportSettlementJob.trigger;
