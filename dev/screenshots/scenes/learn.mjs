const PAIRING_VIDEO = ['Course', { itemId: 'pairing' }];
const ARABIC_COURSE = ['Course', { courseId: 'bilingual-design' }];
const DOT_LESSON = ['Lesson', { lessonId: 'typography-3' }];
const END_OF_LESSON_PX = 20_000;

function openSegment(segment) {
  return ({ pressElement, t }) => pressElement(t(`learn.segments.${segment}`));
}

/** Pauses once the medium is playing, which also keeps the controls of a video on screen. */
async function pausePlayback({ page, pressElement, t }) {
  await page.locator(`[aria-label="${t('playback.actions.pause')}"][aria-busy="false"]`).waitFor();
  await pressElement(t('playback.actions.pause'));
}

async function startVoiceOver(context) {
  await context.pressElement(context.t('learn.lesson.listen'));
  await pausePlayback(context);
}

async function playRoute(context, route) {
  await context.navigateTo(...route);
  await pausePlayback(context);
}

/** Plays the last second of `itemId`, and waits for the offer of the next item. */
function playToEnd(itemId, durationSec) {
  return async ({ navigateTo, findElement, t }) => {
    await navigateTo('Course', { itemId, startSec: durationSec - 1 });
    await findElement(t('learn.course.nextItem')).waitFor();
  };
}

function blockMedia({ page }) {
  return page.route(/\.(mp4|m4a)$/, (route) => route.abort());
}

/** The browser sees an empty collection, and the data stays for the scenes that follow. */
function showWithoutDocuments(collectionName, segment) {
  return async (context) => {
    const { docs } = await context.firestore.collection(collectionName).get();
    await Promise.all(docs.map((snapshot) => snapshot.ref.delete()));
    await context.navigateTo('Tabs', { screen: 'Learn' });
    await openSegment(segment)(context);
    await context.waitUntilSettled();
    await Promise.all(docs.map((snapshot) => snapshot.ref.set(snapshot.data())));
  };
}

export default [
  { name: 'curriculum', route: 'Learn' },
  { name: 'curriculum-free', member: 'free', route: 'Learn' },
  { name: 'curriculum-loading', route: 'Learn', state: 'loading' },
  { name: 'curriculum-error', route: 'Learn', state: 'error' },
  { name: 'curriculum-offline', route: 'Learn', state: 'offline' },
  { name: 'curriculum-offline-uncached', route: 'Learn', state: 'offlineUncached' },
  { name: 'curriculum-empty', act: showWithoutDocuments('modules', 'curriculum') },
  { name: 'courses', route: 'Learn', act: openSegment('courses') },
  { name: 'courses-free', member: 'free', route: 'Learn', act: openSegment('courses') },
  { name: 'courses-loading', route: 'Learn', state: 'loading', act: openSegment('courses') },
  { name: 'courses-error', route: 'Learn', state: 'error', act: openSegment('courses') },
  { name: 'courses-offline', route: 'Learn', state: 'offlineUncached', act: openSegment('courses') },
  { name: 'courses-empty', act: showWithoutDocuments('coursePreviews', 'courses') },
  { name: 'clips', route: 'Learn', act: openSegment('clips') },
  { name: 'clips-free', member: 'free', route: 'Learn', act: openSegment('clips') },
  { name: 'clips-loading', route: 'Learn', state: 'loading', act: openSegment('clips') },
  { name: 'clips-error', route: 'Learn', state: 'error', act: openSegment('clips') },
  { name: 'clips-offline', route: 'Learn', state: 'offlineUncached', act: openSegment('clips') },
  { name: 'clips-empty', act: showWithoutDocuments('clips', 'clips') },
  {
    name: 'clip-playing',
    route: 'Learn',
    async act(context) {
      await openSegment('clips')(context);
      await context.pressElement(
        context.t('learn.course.playItem', { title: 'لماذا يبدو الأصفر أفتح دائمًا؟' }),
      );
      await pausePlayback(context);
    },
  },

  { name: 'lesson', route: DOT_LESSON },
  { name: 'lesson-end', route: DOT_LESSON, act: ({ scrollBy }) => scrollBy(END_OF_LESSON_PX) },
  {
    name: 'lesson-done',
    route: ['Lesson', { lessonId: 'typography-1' }],
    act: ({ scrollBy }) => scrollBy(END_OF_LESSON_PX),
  },
  {
    name: 'lesson-text-size',
    route: DOT_LESSON,
    act: ({ pressElement, t }) => pressElement(t('learn.lesson.textSize')),
  },
  { name: 'lesson-listening', route: DOT_LESSON, act: startVoiceOver },
  {
    name: 'lesson-audio-error',
    route: DOT_LESSON,
    async act(context) {
      await blockMedia(context);
      await context.pressElement(context.t('learn.lesson.listen'));
    },
  },
  {
    name: 'lesson-english-only',
    route: ['Lesson', { lessonId: 'english-only' }],
    prepare: ({ firestore }) =>
      firestore.doc('lessons/english-only').set({
        titleEn: 'Three checks before you export',
        bodyEn:
          '<p>Run them in order.</p><ol><li>Outline the type.</li><li>Check the <strong>bleed</strong>.</li></ol>',
        proOnly: false,
      }),
  },
  { name: 'lesson-locked', member: 'free', route: DOT_LESSON },
  { name: 'lesson-loading', route: DOT_LESSON, state: 'loading' },
  { name: 'lesson-error', route: DOT_LESSON, state: 'error' },
  { name: 'lesson-offline', route: DOT_LESSON, state: 'offline' },
  { name: 'lesson-missing', route: ['Lesson', { lessonId: 'deleted' }] },

  { name: 'course', route: ARABIC_COURSE },
  { name: 'course-english', route: ['Course', { courseId: 'poster-basics' }] },
  { name: 'course-playing', act: (context) => playRoute(context, PAIRING_VIDEO) },
  { name: 'course-next-video', act: playToEnd('two-scripts', 40) },
  { name: 'course-next-deck', act: playToEnd('contrast', 90) },
  {
    name: 'course-fullscreen',
    async act(context) {
      await playRoute(context, ['Course', { itemId: 'recording-palette', startSec: 312 }]);
      await context.pressElement(context.t('playback.enterFullscreen'));
    },
  },
  {
    name: 'course-video-error',
    async act(context) {
      await blockMedia(context);
      await context.navigateTo(...PAIRING_VIDEO);
    },
  },
  { name: 'course-locked', member: 'free', route: PAIRING_VIDEO },
  { name: 'course-loading', route: PAIRING_VIDEO, state: 'loading' },
  { name: 'course-error', route: ARABIC_COURSE, state: 'error' },
  { name: 'course-offline', route: ARABIC_COURSE, state: 'offline' },
  { name: 'course-missing', route: ['Course', { courseId: 'deleted' }] },
  {
    name: 'course-empty',
    route: ['Course', { courseId: 'without-items' }],
    // Without `sortOrder` the preview stays out of the course list of other scenes.
    prepare: ({ firestore }) =>
      firestore
        .doc('coursePreviews/without-items')
        .set({ title: 'الحركة في الواجهات', lang: 'ar', proOnly: false }),
  },
  { name: 'deck', route: ['Course', { itemId: 'grid' }] },

  {
    name: 'mini-player-video',
    route: 'Learn',
    async act(context) {
      await playRoute(context, PAIRING_VIDEO);
      await context.pressElement(context.t('playback.minimise'));
    },
  },
  {
    name: 'mini-player-voice-over',
    route: DOT_LESSON,
    async act(context) {
      await startVoiceOver(context);
      await context.pressElement(context.t('common.back'));
    },
  },
  {
    name: 'mini-player-above-footer',
    async act(context) {
      await playRoute(context, PAIRING_VIDEO);
      await context.navigateTo(...DOT_LESSON);
    },
  },
];
