import { createMember, getDocument } from '../support/index.js';
import { createLiveSession, setRsvp } from '../support/server/live.js';

async function getRsvpCount(session) {
  return (await getDocument(`liveSessionPreviews/${session.id}`)).rsvpCount;
}

test('two RSVPs at once by one member count once', async () => {
  const [member, session] = await Promise.all([createMember(), createLiveSession()]);

  await Promise.all([setRsvp(member, session, true), setRsvp(member, session, true)]);

  expect(await getRsvpCount(session)).toBe(1);
});

test('two RSVPs at once by different members both count', async () => {
  const [session, ...members] = await Promise.all([createLiveSession(), createMember(), createMember()]);

  await Promise.all(members.map((member) => setRsvp(member, session, true)));

  expect(await getRsvpCount(session)).toBe(2);
});
