import { buildAlertMessage } from '../buildAlertMessage.js';

const ALERTS = [
  ...['critique', 'reply', 'revision', 'helpful'].map((variant) => ({
    type: 'reply',
    variant,
    title: 'Oud',
  })),
  { type: 'like', title: 'Oud' },
  { type: 'review', score: 4 },
  { type: 'badge', nameAr: 'أول درس', nameEn: 'First lesson' },
  ...['report', 'removed', 'reinstated'].map((variant) => ({ type: 'moderation', variant })),
];

describe.each(['ar', 'en'])('in %s', (locale) => {
  test.each(ALERTS)('an alert of type $type and variant $variant has a complete message', (alert) => {
    const { title, body } = buildAlertMessage({ alert, actorName: 'Omar', locale });

    expect(body).toBeTruthy();
    expect(`${title} ${body}`).not.toContain('undefined');
  });
});

test('markup in a name or a title is sent as typed', () => {
  const alert = { type: 'like', title: '{{count}}' };

  expect(buildAlertMessage({ alert, actorName: '<b>x</b>', locale: 'en' })).toEqual({
    title: 'New like from \u2068<b>x</b>\u2069',
    body: '{{count}}',
  });
});

test('an actor whose account is gone is not named', () => {
  const { title } = buildAlertMessage({ alert: { type: 'like' }, actorName: undefined, locale: 'en' });

  expect(title).toBe('New like from a member');
});
