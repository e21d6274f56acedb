import { MINUTE_MS } from '../../../functions/shared/time.js';
import { countUnreadAlerts, createAlert, createAlerts } from '../../support/server/alerts.js';
import { createMember, findDocuments } from '../../support/index.js';

test.each([1000, 2001])('it clears %i unread alerts', async (alertCount) => {
  const member = await createMember();
  await createAlerts(member, alertCount);

  await member.callFunction('markAllAlertsRead', { untilMs: Date.now() });

  expect(await countUnreadAlerts(member)).toBe(0);
});

test('it leaves an alert that is newer than untilMs unread', async () => {
  const member = await createMember();
  const untilMs = Date.now() - MINUTE_MS;
  await createAlert(member, { createdAt: new Date(untilMs) });
  const newerAlert = await createAlert(member);

  await member.callFunction('markAllAlertsRead', { untilMs });

  expect(await findDocuments('alerts', { userId: member.uid, read: false })).toMatchObject([
    { id: newerAlert.id },
  ]);
});

test("it leaves other members' alerts unread", async () => {
  const [member, otherMember] = await Promise.all([createMember(), createMember()]);
  await createAlert(otherMember);

  await member.callFunction('markAllAlertsRead', { untilMs: Date.now() });

  expect(await countUnreadAlerts(otherMember)).toBe(1);
});
