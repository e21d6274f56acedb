import { buildDocuments } from '../buildDocuments.js';

const MEDIA_BASE_URL = 'https://media.example.com/art';

function buildLesson({ bodyAr = '', mediaBaseUrl = MEDIA_BASE_URL }) {
  const lesson = { id: 'colour-1', coverImage: 'wheel.jpg', bodyAr, bodyEn: '' };
  const content = { modules: [{ id: 'colour', coverImage: 'wheel.jpg', lessons: [lesson] }] };
  return buildDocuments(content, { mediaBaseUrl }).lessons[0];
}

test('every image file name in a lesson becomes a URL', () => {
  const lesson = buildLesson({ bodyAr: '<img src="a.jpg" /><img alt="b" src="b.jpg" />' });

  expect(lesson.bodyAr).toBe(
    `<img src="${MEDIA_BASE_URL}/a.jpg" /><img alt="b" src="${MEDIA_BASE_URL}/b.jpg" />`,
  );
});

test('an absolute image URL is unchanged', () => {
  const bodyAr = '<img src="https://images.example.com/a.jpg" />';

  expect(buildLesson({ bodyAr }).bodyAr).toBe(bodyAr);
});

test('a trailing slash in mediaBaseUrl is not doubled', () => {
  expect(buildLesson({ mediaBaseUrl: `${MEDIA_BASE_URL}/` }).coverUrl).toBe(`${MEDIA_BASE_URL}/wheel.jpg`);
});
