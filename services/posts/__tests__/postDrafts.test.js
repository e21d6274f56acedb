import {
  createEmptyDraft,
  getDraftErrors,
  getDraftLanguage,
  toCreatePostItem,
  toDraftChanges,
  toUpdatePostItem,
} from '../postDrafts';

const SPACE = { id: 'colour', proOnly: false };
const LOCAL_IMAGE = { kind: 'image', fileName: 'a.webp', thumbFileName: 'a-thumb.webp' };

function buildDraft(fields) {
  return { ...createEmptyDraft(SPACE.id), title: 'Title', body: 'Body', ...fields };
}

function createItem(draftFields) {
  return toCreatePostItem({ draft: buildDraft(draftFields), postId: 'post', space: SPACE, locale: 'en' });
}

describe('getDraftErrors', () => {
  test.each([
    ['spaces and invisible marks', ' \u200F\u200B ', 'missing'],
    ['120 characters', 'ع'.repeat(120), null],
    ['121 characters', 'ع'.repeat(121), 'tooLong'],
  ])('checks a title of %s', (_, title, expectedError) => {
    expect(getDraftErrors(buildDraft({ title }), SPACE).title).toBe(expectedError);
  });

  test('a body of 5,001 characters is too long', () => {
    expect(getDraftErrors(buildDraft({ body: 'a'.repeat(5001) }), SPACE).body).toBe('tooLong');
  });

  test('a space that no longer exists counts as missing', () => {
    expect(getDraftErrors(buildDraft(), undefined).space).toBe('missing');
  });
});

describe('getDraftLanguage', () => {
  test.each([
    ['Figma أداة ممتازة للتصميم', 'en', 'ar'],
    ['The word خط means typeface', 'ar', 'en'],
    ['123 👍', 'ar', 'ar'],
  ])('"%s" in the %s interface is %s', (title, locale, expectedLanguage) => {
    expect(getDraftLanguage(buildDraft({ title, body: '' }), locale)).toBe(expectedLanguage);
  });

  test("the member's choice overrides the text", () => {
    expect(getDraftLanguage(buildDraft({ lang: 'ar' }), 'en')).toBe('ar');
  });
});

test('a question drops the feedback topics chosen while it was a work', () => {
  expect(createItem({ kind: 'question', feedbackTopics: ['type'] }).payload.feedbackTopics).toEqual([]);
});

test.each([
  ['a comment', { commentCount: 1, version: 1 }],
  ['a second version', { commentCount: 0, version: 2 }],
])('an edit of a post with %s sends no images', (_, postFields) => {
  const draft = buildDraft({ attachments: [LOCAL_IMAGE] });

  const item = toUpdatePostItem({ draft, post: { id: 'post', ...postFields }, locale: 'en' });

  expect(item).toMatchObject({ payload: { keepsImages: true }, attachments: [] });
});

describe('toDraftChanges', () => {
  test('returns the draft that the item was made from', () => {
    const fields = { lang: 'en', feedbackTopics: ['type'], attachments: [LOCAL_IMAGE] };

    expect(toDraftChanges(createItem(fields))).toEqual(buildDraft(fields));
  });

  test('drops the upload URLs of local files, and keeps images that exist only on the server', () => {
    const serverImage = { url: 'https://media/b', thumbUrl: 'https://media/b-thumb' };
    const item = createItem({ attachments: [{ ...LOCAL_IMAGE, url: 'https://media/a' }, serverImage] });

    expect(toDraftChanges(item).attachments).toEqual([LOCAL_IMAGE, serverImage]);
  });
});
