import { toImageFields } from '../../../functions/shared/images.js';
import { DAY_MS } from '../../../functions/shared/time.js';

const SAMPLE_TEXTS = {
  ar: 'الدرجتان الأخيرتان متقاربتان جدًا. افصل بينهما بدرجة أبرد.',
  en: 'The last two tones are too close. Separate them with a cooler one.',
};

const getPostRoute = (postId, params) => ['PostDetail', { postId, ...params }];
const getPosterId = (locale) => (locale === 'ar' ? 'oud-poster' : 'oud-poster-en');

/** A scene on the poster that is in the scene's language. `getParams(postId)` adds to its route. */
function createPosterScene(name, { routeName = 'PostDetail', getParams, act } = {}) {
  return {
    name,
    async act(context) {
      const postId = getPosterId(context.locale);
      await context.navigateTo(routeName, { postId, ...getParams?.(postId) });
      await context.waitUntilSettled();
      await act?.(context);
    },
  };
}

async function copyPost(firestore, { sourceId, postId, ...fields }) {
  const post = (await firestore.doc(`posts/${sourceId}`).get()).data();
  await firestore.doc(`posts/${postId}`).set({ ...post, ...fields });
}

async function writeComment({ t, locale, fillField }) {
  await fillField(t('comments.inputLabel'), SAMPLE_TEXTS[locale]);
}

async function sendComment(context) {
  await writeComment(context);
  await context.pressElement(context.t('common.send'));
}

async function placePin({ t, page, pressElement }) {
  await pressElement(t('comments.addPin'));
  await page.getByRole('button', { name: t('images.pinHint') }).click();
}

/** Sends a pinned critique after its image was replaced. `beforeReconnect` runs while it waits offline. */
function createRefusedPinScene(name, beforeReconnect) {
  const postId = `${name}-post`;
  return {
    name,
    route: getPostRoute(postId),
    prepare({ firestore, nowMs }) {
      // An old, answered copy stays out of the feed scenes, which share the database.
      const fields = { createdAt: new Date(nowMs - 90 * DAY_MS), critiqueCount: 1 };
      return copyPost(firestore, { sourceId: 'desert-palette', postId, ...fields });
    },
    async act(context) {
      const { t, page, firestore, getImage, findElement } = context;
      await page.evaluate(() => window.setOnline(false));
      await placePin(context);
      await sendComment(context);
      await beforeReconnect?.(context);
      await firestore.doc(`posts/${postId}`).update(toImageFields([getImage('letter-study.jpg')]));
      await page.evaluate(() => window.setOnline(true));
      await findElement(t('refusals.pinImageReplaced')).waitFor();
    },
  };
}

async function openOwnCommentMenu({ t, members, pressElement }) {
  await pressElement(t('comments.menu', { name: members.pro.displayName }));
}

async function fillVersionForm({ t, pickImages, fillField, waitUntilSettled }) {
  await pickImages(t('images.add'), ['letter-study.jpg']);
  await waitUntilSettled();
  await fillField(t('comments.versions.noteLabel'), t('comments.versions.notePlaceholder'));
}

function createBlankedPostScene(status) {
  const postId = `${status}-post`;
  return {
    name: `post-${status}`,
    route: getPostRoute(postId),
    prepare({ firestore }) {
      const blankFields = { status, title: '', body: '', imageUrls: [], imageDetails: [] };
      return copyPost(firestore, { sourceId: 'print-colours', postId, ...blankFields });
    },
  };
}

export default [
  createPosterScene('post'),
  createPosterScene('post-thread', { act: ({ scrollBy }) => scrollBy(640) }),
  createPosterScene('post-first-version', { getParams: () => ({ version: 1 }) }),
  createPosterScene('post-linked-comment', { getParams: (postId) => ({ commentId: `${postId}-date-size` }) }),
  createPosterScene('pin-selected', {
    act: ({ t, pressElement }) =>
      pressElement(new RegExp(`^${t('images.pinWithNote', { number: 2, note: '' })}`)),
  }),
  createPosterScene('pin-list', {
    act: ({ t, pressElement }) => pressElement(t('comments.pinCount', { count: 3 })),
  }),
  createPosterScene('reply', {
    async act({ t, page, scrollBy }) {
      await scrollBy(640);
      await page
        .getByRole('button', { name: t('comments.reply'), exact: true })
        .nth(1)
        .click();
    },
  }),
  createPosterScene('comparison', {
    routeName: 'CompareVersions',
    async act({ page }) {
      const { x, y, width, height } = await page.getByRole('slider').boundingBox();
      await page.mouse.move(x + width / 2, y + height / 2);
      await page.mouse.down();
      await page.mouse.move(x + width * 0.74, y + height / 2, { steps: 8 });
      await page.mouse.up();
    },
  }),
  {
    name: 'pin-requested',
    route: getPostRoute('sea-poster'),
    act: ({ t, pressElement }) => pressElement(t('comments.addPin')),
  },
  {
    name: 'pin-placing',
    route: getPostRoute('desert-palette'),
    async act(context) {
      await placePin(context);
      await writeComment(context);
    },
  },
  createRefusedPinScene('pin-refused'),
  createRefusedPinScene('pin-refused-elsewhere', ({ navigateTo }) => navigateTo('Search')),
  { name: 'post-unanswered', route: getPostRoute('desert-palette'), act: ({ scrollBy }) => scrollBy(600) },
  { name: 'post-long-title', route: getPostRoute('term-portfolio') },
  { name: 'post-portrait', route: getPostRoute('sea-poster') },
  { name: 'question', route: getPostRoute('pairing-question') },
  { name: 'own-post', route: getPostRoute('letter-study'), act: ({ scrollBy }) => scrollBy(480) },
  {
    name: 'comment-menu',
    route: getPostRoute('letter-study', { commentId: 'letter-study-bowl-thanks' }),
    act: openOwnCommentMenu,
  },
  {
    name: 'comment-edit',
    route: getPostRoute('letter-study', { commentId: 'letter-study-bowl-thanks' }),
    async act(context) {
      await openOwnCommentMenu(context);
      await context.pressElement(context.t('common.edit'));
    },
  },
  {
    name: 'comment-edit-offline',
    route: getPostRoute('letter-study', { commentId: 'letter-study-bowl-thanks' }),
    state: 'offline',
    async act(context) {
      await openOwnCommentMenu(context);
      await context.pressElement(context.t('common.edit'));
      await context.pressElement(context.t('common.save'));
    },
  },
  { name: 'comment-offline', route: getPostRoute('desert-palette'), state: 'offline', act: sendComment },
  {
    name: 'comment-failed',
    route: getPostRoute('desert-palette'),
    async act(context) {
      await context.interceptRequests('error', 'savePostComment');
      await sendComment(context);
      await context.findElement(context.t('comments.notSent')).waitFor();
    },
  },
  {
    name: 'comment-notices',
    route: getPostRoute('revision-rounds'),
    async prepare({ firestore }) {
      const comments = firestore.collection('posts/revision-rounds/comments');
      await comments.doc('revision-rounds-contract').update({ status: 'removed', body: '' });
      await comments.doc('revision-rounds-current-client').update({ status: 'deleted', body: '' });
      await comments.doc('revision-rounds-outcome').update({ authorId: null });
    },
  },
  { name: 'version-form-empty', route: ['AddVersion', { postId: 'sea-poster' }] },
  { name: 'version-form', route: ['AddVersion', { postId: 'letter-study' }], act: fillVersionForm },
  {
    name: 'version-unsent',
    route: ['AddVersion', { postId: 'letter-study' }],
    async act(context) {
      await fillVersionForm(context);
      await context.interceptRequests('loading', 'addPostVersion');
      await context.pressElement(context.t('comments.versions.publish'));
      await context.waitUntilSettled();
      await context.scrollBy(240);
    },
  },
  { name: 'comparison-loading', route: ['CompareVersions', { postId: 'oud-poster' }], state: 'loading' },
  { name: 'comparison-error', route: ['CompareVersions', { postId: 'oud-poster' }], state: 'error' },
  { name: 'post-loading', route: getPostRoute('oud-poster'), state: 'loading' },
  { name: 'post-error', route: getPostRoute('oud-poster'), state: 'error' },
  { name: 'post-offline', route: getPostRoute('oud-poster'), state: 'offline' },
  { name: 'post-offline-uncached', route: getPostRoute('oud-poster'), state: 'offlineUncached' },
  { name: 'post-locked', member: 'free', route: getPostRoute('hail-roasters') },
  {
    name: 'post-lapsed-author',
    member: 'lapsed',
    route: getPostRoute('print-colours'),
    prepare: ({ firestore }) => firestore.doc('posts/print-colours').update({ spaceId: 'branding' }),
  },
  createBlankedPostScene('removed'),
  createBlankedPostScene('deleted'),
  { name: 'post-missing', route: getPostRoute('unknown') },
];
