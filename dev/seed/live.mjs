import { MINUTE_MS } from '../../functions/shared/time.js';

const EVENING_HOUR = 20;

// A session without `dayOffset` is live now.
const SESSIONS = [
  {
    id: 'hierarchy-clinic',
    title: 'عيادة التسلسل البصري',
    description: 'نفتح ثلاثة ملصقات من أعمال الأعضاء، ونعيد ترتيب ما يُقرأ أولًا أمامكم.',
    host: 'mentor',
    cover: 'desert-palette.jpg',
    proOnly: false,
    rsvpCount: 57,
    attendees: ['pro'],
  },
  {
    id: 'portfolio-critique',
    title: 'نقد مفتوح لملفات الأعمال',
    description: 'أحضر ثلاثة أعمال تفخر بها وعملًا واحدًا يحيّرك. نراجع الاختيار والترتيب وطريقة العرض.',
    host: 'mentor',
    cover: 'coffee-packaging.jpg',
    dayOffset: 3,
    proOnly: true,
    rsvpCount: 41,
    attendees: ['pro', 'layla', 'longName'],
  },
  {
    id: 'ai-in-the-studio',
    title: 'AI in the studio',
    description: 'Where image models save a designer time, and where they still break Arabic letterforms.',
    host: 'mentorEn',
    cover: 'wallet-app.jpg',
    dayOffset: 10,
    proOnly: false,
    rsvpCount: 17,
    attendees: ['free'],
  },
  {
    id: 'building-a-palette',
    title: 'بناء لوحة ألوان من صورة',
    host: 'mentor',
    cover: 'colour-wheel.jpg',
    dayOffset: -7,
    proOnly: true,
    rsvpCount: 64,
    recordingItemId: 'recording-palette',
  },
  {
    id: 'pairing-scripts',
    title: 'Pairing Arabic and Latin type',
    host: 'mentorEn',
    cover: 'type-specimen.jpg',
    dayOffset: -14,
    proOnly: false,
    rsvpCount: 38,
  },
];

function getStartDate(nowMs, dayOffset) {
  const date = new Date(nowMs);
  if (dayOffset === undefined) return new Date(nowMs - ((date.getMinutes() % 15) + 15) * MINUTE_MS);

  date.setDate(date.getDate() + dayOffset);
  date.setHours(EVENING_HOUR, 0, 0, 0);
  return date;
}

export default async function seedLive({ firestore, nowMs, members, getImage, callAs }) {
  for (const { id, host, cover, dayOffset, attendees = [], ...fields } of SESSIONS) {
    await firestore.doc(`liveSessions/${id}`).set({
      ...fields,
      hostId: members[host].uid,
      coverUrl: getImage(cover).url,
      startsAt: getStartDate(nowMs, dayOffset),
      durationMin: 90,
      streamUrl: `https://example.com/live/${id}`,
    });
    for (const memberKey of attendees) {
      await callAs(members[memberKey], 'setRsvp', { sessionId: id, isGoing: true });
    }
  }
}
