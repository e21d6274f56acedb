/** @jest-environment ./tests/support/jest/cairoEnvironment.js */
import { createDateFormatters } from '../../../utils/format';
import { getReminderTimeMs } from '../reminders';

// Egypt's clocks go forward on 30 April 2027.
describe.each([
  ['2027-04-28', '7:00 pm'],
  ['2027-05-05', '8:00 pm'],
])('a session at 17:00Z on %s', (date, localTime) => {
  const session = { startsAt: Date.parse(`${date}T17:00Z`) };

  test(`starts at ${localTime} in Cairo`, () => {
    expect(createDateFormatters('en').formatTime(session.startsAt)).toBe(localTime);
  });

  test('has its reminder at 16:00Z', () => {
    expect(getReminderTimeMs(session)).toBe(Date.parse(`${date}T16:00Z`));
  });
});
