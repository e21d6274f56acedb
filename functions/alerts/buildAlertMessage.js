import { SCORE_MAX } from '../shared/challenges.js';

// Keyed by `variant`, or by `type` for an alert that has none.
const MESSAGES = {
  ar: {
    unknownMember: 'أحد الأعضاء',
    critique: ({ name, title }) => ({ title: `نقد جديد من ${name}`, body: title }),
    reply: ({ name, title }) => ({ title: `رد جديد من ${name}`, body: title }),
    revision: ({ name, title }) => ({ title: `نسخة جديدة من عمل ${name}`, body: title }),
    helpful: ({ name, title }) => ({ title: `نقدك أفاد ${name}`, body: title }),
    like: ({ name, title }) => ({ title: `إعجاب جديد من ${name}`, body: title }),
    review: ({ score }) => ({ title: 'وصلت مراجعة مشاركتك', body: `التقييم ${score} من ${SCORE_MAX}` }),
    badge: ({ nameAr, nameEn }) => ({ title: 'حصلت على شارة جديدة', body: nameAr || nameEn }),
    report: () => ({ title: 'بلاغ جديد', body: 'في قائمة الإشراف بلاغ ينتظر قرارك.' }),
    removed: () => ({ title: 'أزال المشرفون محتوى لك', body: 'المحتوى يخالف شروط الاستخدام.' }),
    reinstated: () => ({ title: 'أُعيد تفعيل حسابك', body: 'أهلًا بعودتك إلى مَشْق.' }),
  },
  en: {
    unknownMember: 'a member',
    critique: ({ name, title }) => ({ title: `New critique from ${name}`, body: title }),
    reply: ({ name, title }) => ({ title: `New reply from ${name}`, body: title }),
    revision: ({ name, title }) => ({ title: `New version from ${name}`, body: title }),
    helpful: ({ name, title }) => ({ title: `Your critique helped ${name}`, body: title }),
    like: ({ name, title }) => ({ title: `New like from ${name}`, body: title }),
    review: ({ score }) => ({ title: 'Your review is in', body: `You scored ${score} out of ${SCORE_MAX}` }),
    badge: ({ nameAr, nameEn }) => ({ title: 'You earned a badge', body: nameEn || nameAr }),
    report: () => ({ title: 'New report', body: 'A report is waiting in the moderation queue.' }),
    removed: () => ({ title: 'Moderators removed your content', body: 'It broke the terms of use.' }),
    reinstated: () => ({ title: 'Your account is active again', body: 'Welcome back to Mashq.' }),
  },
};

/** Returns the `{ title, body }` of the push for `alert`. */
export function buildAlertMessage({ alert, actorName, locale }) {
  const messages = MESSAGES[locale] ?? MESSAGES.ar;
  // The isolate marks keep a name in the other script from reordering the sentence.
  const name = actorName ? `\u2068${actorName}\u2069` : messages.unknownMember;
  return messages[alert.variant ?? alert.type]({ ...alert, name, title: alert.title ?? '' });
}
