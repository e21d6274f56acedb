const INSET_DELAY_MS = 150;
const PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

/**
 * The variants of one locale share a page load: the theme and the size change on the open page.
 * Scaled text cannot be undone, so a variant with `fontScale` is the last of its locale.
 */
export const VARIANTS = [
  { name: 'ar-dark', locale: 'ar', colorScheme: 'dark', ...PHONE },
  { name: 'ar-light', locale: 'ar', colorScheme: 'light', ...PHONE },
  { name: 'ar-320', locale: 'ar', colorScheme: 'dark', ...SMALL_PHONE },
  { name: 'ar-large', locale: 'ar', colorScheme: 'light', fontScale: 2, ...PHONE },
  { name: 'en-light', locale: 'en', colorScheme: 'light', ...PHONE },
  { name: 'en-dark', locale: 'en', colorScheme: 'dark', ...PHONE },
  { name: 'en-320', locale: 'en', colorScheme: 'light', ...SMALL_PHONE },
  { name: 'en-large', locale: 'en', colorScheme: 'dark', fontScale: 2, ...PHONE },
];

export async function applyVariant(page, { colorScheme, viewport, insets }) {
  const session = await page.context().newCDPSession(page);
  // On the web, a bar reports its height only on a resize, and the safe area its frame only when an inset
  // changes. So the bottom inset applies before the resize, and the exact top inset after it.
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { ...insets, top: insets.top + 1 } });
  await page.waitForTimeout(INSET_DELAY_MS);
  await page.setViewportSize(viewport);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.emulateMedia({ colorScheme });
}
