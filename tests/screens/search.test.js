import { fireEvent, screen } from '@testing-library/react-native';

import {
  createDocument,
  createMember,
  createPost,
  createSpace,
  renderApp,
  waitForDocument,
} from '../support/app';
import { createCourse, createLesson } from '../support/learnFactories';

async function createListedPost(fields) {
  const post = await createPost({ authorId: (await createMember()).uid, ...fields });
  await waitForDocument(`postPreviews/${post.id}`);
  return post;
}

// Both phone presets and other files share the database, so each test searches for a word of its own.
function createWord() {
  return `w${Math.random().toString(36).slice(2, 11)}`;
}

async function searchAs(member, text) {
  const app = await renderApp({ member });
  fireEvent.press(await screen.findByLabelText(app.t('search.title')));
  fireEvent.changeText(await screen.findByLabelText(app.t('search.placeholder')), text);
  return app;
}

test.each([
  ['الوان', 'الألوان'],
  ['تصميم', 'تَصْمِيـــم'],
  ['هويه', 'هوية'],
  ['مستوي', 'مستوى'],
])('"%s" finds a post titled "%s"', async (searchText, titleWord) => {
  const word = createWord();
  const post = await createListedPost({ title: `${titleWord} ${word}` });

  await searchAs(await createMember({ locale: 'ar' }), `${searchText} ${word}`);

  expect(await screen.findByText(post.title)).toBeOnTheScreen();
});

test('one search covers posts, lessons, courses and members, whatever the letter case', async () => {
  const word = createWord();
  await createListedPost({ title: `Post ${word}` });
  await createLesson({ titleEn: `Lesson ${word}` });
  await createCourse({ title: `Course ${word}` });
  await createMember({ displayName: `Member ${word}` });

  await searchAs(await createMember(), word.toUpperCase());

  for (const kind of ['Post', 'Lesson', 'Course', 'Member']) {
    expect(await screen.findByText(`${kind} ${word}`)).toBeOnTheScreen();
  }
});

test('a gated post leads a free member to the paywall', async () => {
  const post = await createListedPost({
    title: createWord(),
    spaceId: (await createSpace({ proOnly: true })).id,
  });
  const app = await searchAs(await createMember(), post.title);

  fireEvent.press(await screen.findByText(post.title));

  expect(app.getCurrentRoute().name).toBe('Paywall');
});

test('a blocked member and their posts are not found', async () => {
  const word = createWord();
  const [member, blockedMember] = await Promise.all([createMember(), createMember({ displayName: word })]);
  await createListedPost({ title: word, authorId: blockedMember.uid });
  await createDocument('blocks', {
    id: `${member.uid}_${blockedMember.uid}`,
    blockerId: member.uid,
    blockedId: blockedMember.uid,
    createdAt: new Date(),
  });
  await waitForDocument(`users/${member.uid}`, { hiddenUserIds: [blockedMember.uid] });

  const app = await searchAs(member, word);

  expect(await screen.findByText(app.t('search.emptyTitle', { text: word }))).toBeOnTheScreen();
});

test('a removed post is not found', async () => {
  const post = await createListedPost({ title: createWord(), status: 'removed' });

  const app = await searchAs(await createMember(), post.title);

  expect(await screen.findByText(app.t('search.emptyTitle', { text: post.title }))).toBeOnTheScreen();
});

test('"See all" lists the results that the overview leaves out', async () => {
  const word = createWord();
  for (let index = 0; index < 5; index += 1) await createListedPost({ title: `${word} ${index}` });
  const app = await searchAs(await createMember(), word);

  fireEvent.press(await screen.findByText(app.t('search.seeAll')));

  expect(await screen.findByText(`${word} 0`)).toBeOnTheScreen();
});
