import { readdirSync } from 'node:fs';
import path from 'node:path';

import { parseBadgeRule } from '../../shared/badgeRules.js';
import { readContent } from '../readContent.js';

const CONTENT_DIRECTORY = path.resolve('content');
const ALLOWED_TAGS = ['h2', 'h3', 'p', 'ul', 'ol', 'li', 'blockquote', 'strong', 'a', 'img'];
const LESSON_WORD_RANGE = { min: 400, max: 600 };

let content;
let lessons;

beforeAll(async () => {
  content = await readContent(CONTENT_DIRECTORY);
  lessons = content.modules.flatMap((curriculumModule) => curriculumModule.lessons);
});

function getIds(documents) {
  return documents.map((document) => document.id);
}

function findCaptures(text, pattern) {
  return [...text.matchAll(pattern)].map((match) => match[1]);
}

function countWords(html) {
  const tokens = html.replace(/<[^>]*>/g, ' ').split(/\s+/);
  return tokens.filter((token) => /[\p{L}\p{N}]/u.test(token)).length;
}

test('each of the eight spaces has a module, in the same order', () => {
  expect(content.spaces).toHaveLength(8);
  expect(getIds(content.modules)).toEqual(getIds(content.spaces));
});

test('each module has three lessons numbered after its id', () => {
  for (const { id, lessons: moduleLessons } of content.modules) {
    expect(getIds(moduleLessons)).toEqual([`${id}-1`, `${id}-2`, `${id}-3`]);
  }
});

test('only the first lesson of each module is free', () => {
  const freeLessons = lessons.filter((lesson) => lesson.proOnly === false);

  expect(getIds(freeLessons)).toEqual(content.modules.map(({ id }) => `${id}-1`));
});

test('two of the eight challenges are free', () => {
  expect(content.challenges).toHaveLength(8);
  expect(content.challenges.filter((challenge) => challenge.proOnly === false)).toHaveLength(2);
});

test('ids are unique within each collection', () => {
  for (const documents of [content.spaces, content.badges, content.challenges, lessons]) {
    expect(getIds(documents)).toEqual([...new Set(getIds(documents))]);
  }
});

test('every badge has a rule that the server can evaluate', () => {
  expect(content.badges.filter((badge) => parseBadgeRule(badge.rule) === null)).toEqual([]);
});

test('every referenced image exists', () => {
  const coverImages = [...content.modules, ...lessons, ...content.challenges].map(
    (document) => document.coverImage,
  );
  const bodyImages = lessons.flatMap(({ bodyAr, bodyEn }) => findCaptures(bodyAr + bodyEn, /src="(.*?)"/g));
  const fileNames = readdirSync(path.join(CONTENT_DIRECTORY, 'images'));

  expect([...coverImages, ...bodyImages].filter((fileName) => !fileNames.includes(fileName))).toEqual([]);
});

test('the content uses Latin digits', () => {
  expect(JSON.stringify(content).match(/[\u0660-\u0669\u06f0-\u06f9]/g)).toBeNull();
});

describe.each([
  { bodyField: 'bodyAr', exerciseHeading: 'تمرين' },
  { bodyField: 'bodyEn', exerciseHeading: 'Exercise' },
])('$bodyField of every lesson', ({ bodyField, exerciseHeading }) => {
  function findInvalidLessonIds(isValidBody) {
    return getIds(lessons.filter((lesson) => !isValidBody(lesson[bodyField])));
  }

  test('has 400 to 600 words', () => {
    const isInRange = (html) =>
      countWords(html) >= LESSON_WORD_RANGE.min && countWords(html) <= LESSON_WORD_RANGE.max;

    expect(findInvalidLessonIds(isInRange)).toEqual([]);
  });

  test('uses only the allowed tags', () => {
    const hasAllowedTags = (html) => findCaptures(html, /<(\w+)/g).every((tag) => ALLOWED_TAGS.includes(tag));

    expect(findInvalidLessonIds(hasAllowedTags)).toEqual([]);
  });

  test('links only to https URLs', () => {
    const hasHttpsLinks = (html) =>
      findCaptures(html, /href="(.*?)"/g).every((url) => url.startsWith('https://'));

    expect(findInvalidLessonIds(hasHttpsLinks)).toEqual([]);
  });

  test.each(['alt', 'width', 'height'])('gives each image the %s attribute', (attributeName) => {
    const hasAttribute = (html) =>
      findCaptures(html, /<img([^>]*)>/g).every((attributes) => attributes.includes(` ${attributeName}="`));

    expect(findInvalidLessonIds(hasAttribute)).toEqual([]);
  });

  test('ends in an exercise', () => {
    const endsInExercise = (html) => findCaptures(html, /<h2>(.*?)<\/h2>/g).at(-1) === exerciseHeading;

    expect(findInvalidLessonIds(endsInExercise)).toEqual([]);
  });
});
