import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../functions/shared/time.js';
import {
  createDocument,
  createMember,
  expectRefusal,
  getDocument,
  Timestamp,
  waitForTriggers,
} from '../../support/index.js';
import {
  createLiveSession,
  deleteLiveSession,
  getRsvpPath,
  setRsvp,
  updateLiveSession,
} from '../../support/server/live.js';

let member;

beforeAll(async () => {
  member = await createMember();
});

function getPreview(session) {
  return getDocument(`liveSessionPreviews/${session.id}`);
}

describe('previews', () => {
  test('a preview has the schedule and never the stream link', async () => {
    const session = await createLiveSession({ durationMin: 90, proOnly: true });

    const preview = await getPreview(session);

    expect(preview).toMatchObject({ title: session.title, proOnly: true, rsvpCount: 0 });
    expect(preview.endsAt.toMillis()).toBe(session.startsAt.getTime() + 90 * MINUTE_MS);
    expect(preview).not.toHaveProperty('streamUrl');
  });

  test('a session without a start time is not listed', async () => {
    const session = await createDocument('liveSessions', { title: 'Half typed' });

    await waitForTriggers();

    expect(await getPreview(session)).toBeNull();
  });
});

describe('RSVPs', () => {
  test('a repeated RSVP counts once', async () => {
    const session = await createLiveSession();

    await setRsvp(member, session, true);
    await setRsvp(member, session, true);

    expect(await getPreview(session)).toMatchObject({ rsvpCount: 1 });
  });

  test('a repeated cancellation subtracts once', async () => {
    const session = await createLiveSession({ rsvpCount: 41 });
    await setRsvp(member, session, true);

    await setRsvp(member, session, false);
    await setRsvp(member, session, false);

    expect(await getPreview(session)).toMatchObject({ rsvpCount: 41 });
  });

  test('a free member cannot RSVP to a Pro session', async () => {
    const session = await createLiveSession({ proOnly: true });

    await expectRefusal(setRsvp(member, session, true), 'proRequired');
  });

  test('a session that has ended takes no RSVP', async () => {
    const session = await createLiveSession({ startsInMs: -2 * HOUR_MS });

    await expectRefusal(setRsvp(member, session, true), 'sessionEnded');
  });

  test('a member without Pro can cancel an RSVP to a Pro session', async () => {
    const session = await createLiveSession();
    await setRsvp(member, session, true);
    await updateLiveSession(session, { proOnly: true });

    await setRsvp(member, session, false);

    expect(await getDocument(getRsvpPath(member, session))).toBeNull();
  });

  test('cancelling after the session is deleted does not recreate the session', async () => {
    const session = await createLiveSession();
    await setRsvp(member, session, true);
    await deleteLiveSession(session);

    await setRsvp(member, session, false);

    expect(await getDocument(`liveSessions/${session.id}`)).toBeNull();
  });
});

describe('a change to a session', () => {
  test('a new start time reaches its RSVPs', async () => {
    const session = await createLiveSession();
    await setRsvp(member, session, true);
    const startsAt = Timestamp.fromMillis(Date.now() + DAY_MS);

    await updateLiveSession(session, { startsAt });

    expect(await getDocument(getRsvpPath(member, session))).toMatchObject({ startsAt });
  });

  test('deleting it deletes its RSVPs', async () => {
    const session = await createLiveSession();
    await setRsvp(member, session, true);

    await deleteLiveSession(session);

    expect(await getDocument(getRsvpPath(member, session))).toBeNull();
  });
});
