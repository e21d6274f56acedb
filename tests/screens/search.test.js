import { fireEvent, screen } from '@testing-library/react-native';

import {
  createDocument,
  createMember,
  createSpace,
  fillField,
  pressControl,
  renderApp,
  waitForDocument,
} from '../support/app';
import { createCourse, createLesson } from '../support/server/learn';
import { createListedPost } from '../support/server/posts';

let author;

beforeAll(async () => {
  author = await createMember();
});

function createAuthoredPost(fields) {
  return createListedPost({ authorId: author.uid, ...fields });
}

// Test files share the database, so each test searches for a word of its own.
function createUniqueWord() {
  return `w${Math.random().toString(36).slice(2, 11)}`;
}

async function renderSearch(member, text) {
  const app = await renderApp({ member });
  await pressControl(app.t('search.title'));
  await fillField(app.t('search.placeholder'), text);
  return app;
}

test.each([
  ['الوان', 'الألوان'],
  ['تصميم', 'تَصْمِيـــم'],
  ['هويه', 'هوية'],
  ['مستوي', 'مستوى'],
])('"%s" finds a post titled "%s"', async (searchText, titleWord) => {
  const word = createUniqueWord();
  const post = await createAuthoredPost({ title: `${titleWord} ${word}` });

  await renderSearch(await createMember({ locale: 'ar' }), `${searchText} ${word}`);

  expect(await screen.findByText(post.title)).toBeOnTheScreen();
});

test('one search covers posts, lessons, courses and members, whatever the letter case', async () => {
  const word = createUniqueWord();
  await createAuthoredPost({ title: `Post ${word}` });
  await createLesson({ titleEn: `Lesson ${word}` });
  await createCourse({ title: `Course ${word}` });
  await createMember({ displayName: `Member ${word}` });

  await renderSearch(await createMember(), word.toUpperCase());

  for (const kind of ['Post', 'Lesson', 'Course', 'Member']) {
    expect(await screen.findByText(`${kind} ${word}`)).toBeOnTheScreen();
  }
});

test('a search that ends in an unfinished word asks for the rest of it', async () => {
  const { t } = await renderSearch(await createMember({ locale: 'ar' }), `${createUniqueWord()} الت`);

  expect(await screen.findByText(t('search.unfinishedTitle'))).toBeOnTheScreen();
});

test('before a word is typed, a space opens from its chip', async () => {
  const space = await createSpace();
  const app = await renderSearch(await createMember(), '');

  await pressControl(space.nameEn);

  expect(app.getCurrentRoute()).toMatchObject({ name: 'Space', params: { spaceId: space.id } });
});

test('a gated post leads a free member to the paywall', async () => {
  const post = await createAuthoredPost({
    title: createUniqueWord(),
    spaceId: (await createSpace({ proOnly: true })).id,
  });
  const app = await renderSearch(await createMember(), post.title);

  fireEvent.press(await screen.findByText(post.title));

  expect(app.getCurrentRoute().name).toBe('Paywall');
});

test('a blocked member and their posts are not found', async () => {
  const word = createUniqueWord();
  const [member, blockedMember] = await Promise.all([createMember(), createMember({ displayName: word })]);
  await createAuthoredPost({ title: word, authorId: blockedMember.uid });
  await createDocument('blocks', {
    id: `${member.uid}_${blockedMember.uid}`,
    blockerId: member.uid,
    blockedId: blockedMember.uid,
    createdAt: new Date(),
  });
  await waitForDocument(`users/${member.uid}`, { hiddenUserIds: [blockedMember.uid] });

  const app = await renderSearch(member, word);

  expect(await screen.findByText(app.t('search.emptyTitle', { text: word }))).toBeOnTheScreen();
});

test('a removed post is not found', async () => {
  const post = await createAuthoredPost({ title: createUniqueWord(), status: 'removed' });

  const app = await renderSearch(await createMember(), post.title);

  expect(await screen.findByText(app.t('search.emptyTitle', { text: post.title }))).toBeOnTheScreen();
});

test('"See all" lists the results that the overview leaves out', async () => {
  const word = createUniqueWord();
  for (let index = 0; index < 5; index += 1) await createAuthoredPost({ title: `${word} ${index}` });
  const app = await renderSearch(await createMember(), word);

  fireEvent.press(await screen.findByText(app.t('search.seeAll')));

  expect(await screen.findByText(`${word} 0`)).toBeOnTheScreen();
});
