// Staff type these documents into the console, so any field may be missing or have the wrong type.
// The server and the app read them only through these functions, which always return every field.
import { isGated } from './entitlement.js';
import { isBlank } from './text.js';

export const MODULE_LESSON_MAX_COUNT = 50;
const DEFAULT_LESSON_XP = 20;
/** A document without a position sorts after the others. */
const LAST_ORDER = Number.MAX_SAFE_INTEGER;

function parseText(value) {
  return typeof value === 'string' && !isBlank(value) ? value.trim() : null;
}

/** Accepts a number from `minimum` up, also when it is stored as a string. */
export function parseNumber(value, minimum = 0) {
  const number = typeof value === 'number' ? value : Number(parseText(value) ?? NaN);
  return Number.isFinite(number) && number >= minimum ? number : null;
}

function parseOrder(value) {
  return parseNumber(value, -Infinity) ?? LAST_ORDER;
}

function parseId(value) {
  const id = parseText(value);
  return id?.includes('/') ? null : id;
}

export function parseModule(source) {
  return { id: source.id, titleAr: parseText(source.titleAr), titleEn: parseText(source.titleEn) };
}

export function parseLesson(source) {
  return {
    id: source.id,
    moduleId: parseId(source.moduleId),
    order: parseOrder(source.order),
    titleAr: parseText(source.titleAr),
    titleEn: parseText(source.titleEn),
    bodyAr: parseText(source.bodyAr),
    bodyEn: parseText(source.bodyEn),
    coverUrl: parseText(source.coverUrl),
    audioUrl: parseText(source.audioUrl),
    audioDurationSec: parseNumber(source.audioDurationSec) || null,
    proOnly: isGated(source),
    xp: Math.round(parseNumber(source.xp) ?? DEFAULT_LESSON_XP),
  };
}

export function parseCourse(source) {
  return {
    id: source.id,
    title: parseText(source.title),
    description: parseText(source.description),
    lang: ['ar', 'en'].includes(source.lang) ? source.lang : null,
    coverUrl: parseText(source.coverUrl),
    sortOrder: parseOrder(source.sortOrder),
    proOnly: isGated(source),
  };
}

export function parseCourseItem(source) {
  const slideUrls = Array.isArray(source.slideUrls) ? source.slideUrls.map(parseText).filter(Boolean) : [];
  const isDeck = source.type === 'deck' || (source.type !== 'video' && slideUrls.length > 0);
  return {
    id: source.id,
    courseId: parseId(source.courseId),
    order: parseOrder(source.order),
    type: isDeck ? 'deck' : 'video',
    title: parseText(source.title),
    thumbUrl: parseText(source.thumbUrl),
    mediaUrl: parseText(source.mediaUrl),
    durationSec: parseNumber(source.durationSec) || null,
    slideUrls,
    slideCount: slideUrls.length,
  };
}

/** A clip whose `endSec` is missing or precedes its start plays to the end of its source. */
export function parseClip(source) {
  const startSec = parseNumber(source.startSec) ?? 0;
  const endSec = parseNumber(source.endSec);
  return {
    id: source.id,
    sourceItemId: parseId(source.sourceItemId),
    title: parseText(source.title),
    thumbUrl: parseText(source.thumbUrl),
    startSec,
    endSec: endSec > startSec ? endSec : null,
  };
}

/** Returns the length that watched ranges are measured against: slides or seconds, null when unknown. */
export function getCourseItemLength(item) {
  return item.type === 'deck' ? item.slideCount : item.durationSec;
}

export function getProgressId(userId, itemId) {
  return `${userId}_${itemId}`;
}
