import { getProgressId } from '../../functions/shared/learnDocuments.js';
import { HOUR_MS } from '../../functions/shared/time.js';

const VOICE_OVER_SECONDS = { 'foundations-1': 244, 'typography-1': 252, 'typography-3': 235 };

const COURSES = [
  {
    id: 'bilingual-design',
    title: 'تصميم ثنائي اللغة',
    description: 'كيف يجتمع العربي واللاتيني في صفحة واحدة: من اختيار الخطّين إلى الشبكة والواجهة.',
    lang: 'ar',
    proOnly: true,
    image: 'type-specimen.jpg',
    items: [
      { id: 'two-scripts', title: 'خطّان ونظامان', image: 'letter-study.jpg', durationSec: 40 },
      { id: 'pairing', title: 'مزاوجة العربي واللاتيني', image: 'type-specimen.jpg', durationSec: 120 },
      { id: 'grid', title: 'شبكة تعمل في الاتجاهين', image: 'grid-poster.jpg', slideCount: 5 },
      { id: 'mirroring', title: 'عكس الواجهات', image: 'wallet-app.jpg', durationSec: 50 },
    ],
  },
  {
    id: 'poster-basics',
    title: 'Your first poster',
    description: 'Contrast, grid and palette: three decisions that carry a poster.',
    lang: 'en',
    proOnly: false,
    image: 'oud-poster.jpg',
    items: [
      { id: 'contrast', title: 'Contrast comes first', image: 'colour-wheel.jpg', durationSec: 90 },
      { id: 'checklist', title: 'A palette checklist', image: 'desert-palette.jpg', slideCount: 4 },
    ],
  },
  {
    id: 'live-recordings',
    title: 'تسجيلات الجلسات المباشرة',
    description: 'ما فاتك من الجلسات الأسبوعية، كاملًا.',
    lang: 'ar',
    proOnly: true,
    image: 'desert-palette.jpg',
    items: [
      {
        id: 'recording-palette',
        title: 'بناء لوحة ألوان من صورة',
        image: 'desert-palette.jpg',
        durationSec: 390,
      },
    ],
  },
];

const CLIPS = [
  {
    id: 'clip-1',
    sourceItemId: 'recording-palette',
    title: 'لماذا يبدو الأصفر أفتح دائمًا؟',
    image: 'colour-wheel.jpg',
    startSec: 312,
    endSec: 360,
  },
  {
    id: 'clip-2',
    sourceItemId: 'contrast',
    title: 'When to break the grid',
    image: 'grid-poster.jpg',
    startSec: 30,
    endSec: 45,
  },
  {
    id: 'clip-3',
    sourceItemId: 'recording-palette',
    title: 'ثلاثة ألوان وعائلة واحدة',
    image: 'coffee-packaging.jpg',
    startSec: 156,
    endSec: 176,
  },
];

/** The Pro member's progress, newest first. */
const PROGRESS = [
  { itemId: 'typography-3', itemType: 'lesson', positionSec: 84, watchedRanges: [0, 84] },
  { itemId: 'pairing', itemType: 'courseItem', positionSec: 44, watchedRanges: [0, 44] },
  { itemId: 'two-scripts', itemType: 'courseItem', positionSec: 0, watchedRanges: [0, 40] },
];
const COMPLETED_LESSON_IDS = ['foundations-1', 'typography-1', 'typography-2'];

function buildMediaFields({ id, durationSec, slideCount }, getMediaUrl) {
  if (!slideCount) return { type: 'video', mediaUrl: getMediaUrl(`learn/${id}.mp4`), durationSec };

  const slideUrls = Array.from({ length: slideCount }, (_, index) =>
    getMediaUrl(`learn/${id}-slide-${index + 1}.jpg`),
  );
  return { type: 'deck', mediaUrl: slideUrls[0], slideUrls };
}

async function seedCatalogue({ firestore, getImage, getMediaUrl }) {
  const batch = firestore.batch();

  Object.entries(VOICE_OVER_SECONDS).forEach(([lessonId, audioDurationSec]) => {
    const audioUrl = getMediaUrl(`learn/${lessonId}.m4a`);
    batch.update(firestore.doc(`lessons/${lessonId}`), { audioUrl, audioDurationSec });
  });
  COURSES.forEach(({ id, image, items, ...fields }, courseIndex) => {
    const coverUrl = getImage(image).url;
    batch.set(firestore.doc(`courses/${id}`), { ...fields, coverUrl, sortOrder: courseIndex + 1 });
    items.forEach((item, itemIndex) => {
      batch.set(firestore.doc(`courseItems/${item.id}`), {
        courseId: id,
        order: itemIndex + 1,
        title: item.title,
        thumbUrl: getImage(item.image).url,
        ...buildMediaFields(item, getMediaUrl),
      });
    });
  });
  CLIPS.forEach(({ id, image, ...fields }) => {
    batch.set(firestore.doc(`clips/${id}`), { ...fields, thumbUrl: getImage(image).url });
  });

  await batch.commit();
}

async function seedProgress({ firestore, Timestamp, nowMs, members, callAs }) {
  const userId = members.pro.uid;

  for (const [index, progress] of PROGRESS.entries()) {
    const updatedAt = Timestamp.fromMillis(nowMs - (index + 1) * HOUR_MS);
    await firestore
      .doc(`progress/${getProgressId(userId, progress.itemId)}`)
      .set({ ...progress, userId, updatedAt });
  }
  await callAs(members.pro, 'completeCourseItem', { itemId: 'two-scripts' });
  for (const lessonId of COMPLETED_LESSON_IDS) await callAs(members.pro, 'completeLesson', { lessonId });
}

export default async function seedLearn(context) {
  await seedCatalogue(context);
  await seedProgress(context);
}
