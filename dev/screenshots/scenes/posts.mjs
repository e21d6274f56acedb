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

/** A free member's feed is the previews. They return once the page can no longer load them. */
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
  { name: 'space-followed', route: ['Space', { spaceId: 'typography' }] },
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
  { name: 'compose-loading', route: 'Compose', state: 'loading' },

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
