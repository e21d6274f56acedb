import { parseClip, parseCourse, parseCourseItem, parseLesson } from '../learnDocuments.js';

test('a lesson without xp is worth 20', () => {
  expect(parseLesson({}).xp).toBe(20);
});

test('numbers that were typed as strings are read as numbers', () => {
  expect(parseLesson({ xp: '30', order: ' 2 ' })).toMatchObject({ xp: 30, order: 2 });
});

test.each([[''], ['  '], [7], [{ text: 'x' }]])('a title of %j counts as missing', (titleAr) => {
  expect(parseLesson({ titleAr }).titleAr).toBeNull();
});

test.each([[undefined], ['false'], [0]])('proOnly %j gates a course', (proOnly) => {
  expect(parseCourse({ proOnly }).proOnly).toBe(true);
});

test('a course item with slides and no type is a deck', () => {
  expect(parseCourseItem({ slideUrls: ['https://a.test/1.jpg'] }).type).toBe('deck');
});

test('slide URLs that are not text are skipped', () => {
  expect(parseCourseItem({ type: 'deck', slideUrls: [null, 'https://a.test/1.jpg', 3] }).slideCount).toBe(1);
});

test('a path in place of an id counts as missing', () => {
  expect(parseCourseItem({ courseId: 'courses/colour' }).courseId).toBeNull();
});

test('a clip that ends before it starts has no end', () => {
  expect(parseClip({ startSec: 312, endSec: 48 }).endSec).toBeNull();
});
