import { SIGN_IN_CODE_LIFETIME_MS } from '../shared/accountFields.js';
import { MINUTE_MS } from '../shared/time.js';

const LIFETIME_MINUTES = SIGN_IN_CODE_LIFETIME_MS / MINUTE_MS;

const TEXT_BY_LOCALE = {
  ar: {
    subject: 'رمز الدخول إلى مَشْق',
    introduction: 'هذا رمز دخولك إلى مَشْق:',
    validity: `يصلح الرمز مرة واحدة، وتنتهي صلاحيته بعد ${LIFETIME_MINUTES} دقائق. لا تشاركه مع أحد.`,
    disclaimer: 'إن لم تطلب هذا الرمز فتجاهل الرسالة؛ لن يدخل أحد بدونه.',
  },
  en: {
    subject: 'Your Mashq sign-in code',
    introduction: 'Here is your code to sign in to Mashq:',
    validity: `It works once and expires in ${LIFETIME_MINUTES} minutes. Do not share it with anyone.`,
    disclaimer: 'If you did not ask for this code, you can ignore this email.',
  },
};

export function buildSignInEmail({ email, code, locale }) {
  const { subject, introduction, validity, disclaimer } = TEXT_BY_LOCALE[locale];
  return { to: email, subject, text: [introduction, code, validity, disclaimer].join('\n\n') };
}
