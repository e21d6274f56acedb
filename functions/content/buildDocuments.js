import { WEEK_MS } from '../shared/time.js';

const LESSON_XP = 20;
const IMAGE_SOURCE_PATTERN = /(<img\b[^>]*?\ssrc=")([^":]+)"/g;

function getMediaUrl(mediaBaseUrl, fileName) {
  return `${mediaBaseUrl.replace(/\/+$/, '')}/${fileName}`;
}

/** Prefixes each img src that is a file name with mediaBaseUrl; an absolute URL is unchanged. */
function resolveImageSources(html, mediaBaseUrl) {
  return html.replace(
    IMAGE_SOURCE_PATTERN,
    (_match, tagPrefix, fileName) => `${tagPrefix}${getMediaUrl(mediaBaseUrl, fileName)}"`,
  );
}

function buildModule(curriculumModule, mediaBaseUrl) {
  const { id, titleAr, titleEn, order, coverImage } = curriculumModule;
  return { id, spaceId: id, titleAr, titleEn, order, coverUrl: getMediaUrl(mediaBaseUrl, coverImage) };
}

function buildLessons(curriculumModule, mediaBaseUrl) {
  return curriculumModule.lessons.map((lesson, index) => ({
    id: lesson.id,
    moduleId: curriculumModule.id,
    order: index + 1,
    titleAr: lesson.titleAr,
    titleEn: lesson.titleEn,
    bodyAr: resolveImageSources(lesson.bodyAr, mediaBaseUrl),
    bodyEn: resolveImageSources(lesson.bodyEn, mediaBaseUrl),
    coverUrl: getMediaUrl(mediaBaseUrl, lesson.coverImage),
    proOnly: lesson.proOnly,
    xp: LESSON_XP,
  }));
}

function buildChallenges(challenges, mediaBaseUrl, startDate) {
  return challenges.map(({ coverImage, ...fields }, weekIndex) => ({
    ...fields,
    brief: fields.briefAr,
    opensAt: new Date(startDate.getTime() + weekIndex * WEEK_MS),
    closesAt: new Date(startDate.getTime() + (weekIndex + 1) * WEEK_MS),
    coverUrl: getMediaUrl(mediaBaseUrl, coverImage),
  }));
}

/** Maps the result of readContent to arrays of Firestore documents, keyed by collection name. */
export function buildDocuments(content, { mediaBaseUrl, challengeStartDate }) {
  return {
    spaces: content.spaces,
    badges: content.badges,
    moderationSettings: [{ id: 'termList', terms: content.moderationTerms }],
    modules: content.modules.map((curriculumModule) => buildModule(curriculumModule, mediaBaseUrl)),
    lessons: content.modules.flatMap((curriculumModule) => buildLessons(curriculumModule, mediaBaseUrl)),
    challenges: challengeStartDate
      ? buildChallenges(content.challenges, mediaBaseUrl, challengeStartDate)
      : [],
  };
}
