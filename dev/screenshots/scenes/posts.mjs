import { buildPostFields } from '../../../functions/shared/posts.js';
import { HOUR_MS } from '../../../functions/shared/time.js';

const DRAFTS = {
  ar: {
    title: 'هوية محمصة «هيل»',
    body: 'ثلاث عبوات بلون لكل درجة تحميص. أريد رأيكم في وضوح الشعار على العبوة الفاتحة.',
  },
  en: {
    title: 'Hail Roasters identity',
    body: 'Three bags, one colour per roast. Does the wordmark hold up on the light bag?',
  },
};
const EMPTY_SPACE = {
  nameAr: 'الرسم التوضيحي',
  nameEn: 'Illustration',
  descAr: 'من الخربشة الأولى إلى الرسم الجاهز للنشر.',
  descEn: 'From the first sketch to artwork that is ready to publish.',
  proOnly: false,
  sortOrder: 20,
};

async function fillDraft(
  { t, locale, navigateTo, fillField, pickImages, pressElement, findElement },
  spaceId,
) {
  await navigateTo('Compose', { spaceId });
  await pickImages(t('images.add'), ['coffee-packaging.jpg', 'desert-palette.jpg']);
  await findElement(t('images.remove', { position: 2 })).waitFor();
  await fillField(t('posts.compose.title'), DRAFTS[locale].title);
  await fillField(t('posts.compose.body'), DRAFTS[locale].body);
  await pressElement(t('posts.feedbackTopics.concept'));
}

async function submitDraft(context, spaceId = 'branding') {
  await fillDraft(context, spaceId);
  await context.pressElement(context.t('posts.compose.submit'));
}

function openFirstPostMenu({ page, t }) {
  return page.getByLabel(t('common.more')).first().click();
}

/** Deletes the previews, which are a free member's feed, and restores them once the page's requests hang. */
function createEmptyHomeScene() {
  let previews;
  return {
    name: 'home-empty',
    member: 'free',
    async prepare({ firestore }) {
      previews = (await firestore.collection('postPreviews').get()).docs;
      await Promise.all(previews.map((preview) => preview.ref.delete()));
    },
    async act({ interceptRequests }) {
      await interceptRequests('loading');
      await Promise.all(previews.map((preview) => preview.ref.set(preview.data())));
    },
  };
}

const SPACE_ROUTE = ['Space', { spaceId: 'typography' }];

export default [
  { name: 'home' },
  { name: 'home-free', member: 'free', act: ({ scrollBy }) => scrollBy(420) },
  { name: 'home-menu', act: openFirstPostMenu },
  { name: 'home-following', act: ({ t, pressElement }) => pressElement(t('posts.feeds.following')) },
  {
    name: 'home-following-none',
    member: 'newcomer',
    act: ({ t, pressElement }) => pressElement(t('posts.feeds.following')),
  },
  { name: 'home-needs-critique', act: ({ t, pressElement }) => pressElement(t('posts.feeds.needsCritique')) },
  createEmptyHomeScene(),
  { name: 'home-loading', state: 'loading' },
  { name: 'home-error', state: 'error' },
  { name: 'home-offline-uncached', state: 'offlineUncached' },
  { name: 'home-offline', state: 'offline', act: submitDraft },

  { name: 'space', route: ['Space', { spaceId: 'foundations' }], act: ({ scrollBy }) => scrollBy(480) },
  { name: 'space-followed', route: SPACE_ROUTE },
  { name: 'space-loading', route: SPACE_ROUTE, state: 'loading' },
  { name: 'space-error', route: SPACE_ROUTE, state: 'error' },
  { name: 'space-offline', route: SPACE_ROUTE, state: 'offline' },
  { name: 'space-missing', route: ['Space', { spaceId: 'missing' }] },
  { name: 'space-locked', member: 'free', route: ['Space', { spaceId: 'branding' }] },
  {
    name: 'space-empty',
    route: ['Space', { spaceId: 'illustration' }],
    prepare: ({ firestore }) => firestore.doc('spaces/illustration').set(EMPTY_SPACE),
  },

  { name: 'compose', act: (context) => fillDraft(context, 'branding') },
  {
    name: 'compose-errors',
    route: 'Compose',
    act: ({ t, pressElement }) => pressElement(t('posts.compose.submit')),
  },
  {
    name: 'compose-spaces',
    member: 'free',
    route: 'Compose',
    act: ({ t, pressElement }) => pressElement(t('posts.compose.space')),
  },
  { name: 'compose-edit', member: 'layla', route: ['Compose', { postId: 'oud-poster' }] },
  { name: 'compose-blank', route: 'Compose' },
  { name: 'compose-loading', route: 'Compose', state: 'loading' },
  { name: 'compose-error', route: 'Compose', state: 'error' },
  { name: 'compose-offline', route: 'Compose', state: 'offlineUncached' },
  { name: 'compose-unavailable', route: ['Compose', { postId: 'missing' }] },

  {
    name: 'pending-sending',
    async act(context) {
      await context.interceptRequests('loading', 'createGatedPost');
      await submitDraft(context);
    },
  },
  {
    name: 'pending-refused',
    member: 'huda',
    prepare: ({ firestore }) =>
      firestore.doc('users/huda').update({ postingBlockedUntil: new Date(Date.now() + HOUR_MS) }),
    async act(context) {
      await submitDraft(context);
      await context.findElement(context.t('refusals.rateLimited')).waitFor();
    },
  },
  {
    name: 'own-post-delete',
    member: 'layla',
    async act(context) {
      await openFirstPostMenu(context);
      await context.pressElement(context.t('posts.menu.delete'));
    },
  },
  {
    name: 'new-posts',
    async act({ firestore, getImage, locale, findElement, t }) {
      const fields = buildPostFields({
        ...DRAFTS[locale],
        authorId: 'yousef',
        spaceId: 'branding',
        kind: 'work',
        lang: locale,
        images: [getImage('coffee-packaging.jpg')],
        feedbackTopics: [],
      });
      await firestore.doc('posts/new-post').set({ ...fields, createdAt: new Date() });
      await findElement(t('posts.feed.newPosts')).waitFor();
    },
  },
];
