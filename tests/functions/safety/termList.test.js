import { screenPost } from '../../../functions/safety/screenContent.js';
import { TERM_LIST_PATH, TERM_MAX_COUNT } from '../../../functions/shared/safety.js';
import { createComment } from '../../support/server/comments.js';
import {
  adminFirestore,
  createId,
  createMember,
  createPost,
  expectRefusal,
  getDocument,
  waitForTriggers,
} from '../../support/index.js';
import { applyAction, findReports } from '../../support/server/safety.js';

const TERM = 'متابعين';
const authorId = createId('author');

let moderator;

function setTerms(terms) {
  return adminFirestore.doc(TERM_LIST_PATH).set({ terms });
}

async function findReportsAfterTriggers(target) {
  await waitForTriggers();
  return findReports(target.id);
}

beforeAll(async () => {
  moderator = await createMember({ role: 'moderator' });
});
beforeEach(() => setTerms([TERM]));
afterEach(() => adminFirestore.doc(TERM_LIST_PATH).delete());

describe('automatic reports', () => {
  test('a post with a listed term is reported and stays visible', async () => {
    const post = await createPost({ authorId, body: 'أرخص المتابعين هنا' });

    expect(await findReportsAfterTriggers(post)).toMatchObject([
      { state: 'open', reporterId: null, authorId, reason: 'objectionable', matchedTerms: [TERM] },
    ]);
    expect(await getDocument(`posts/${post.id}`)).toMatchObject({ status: 'visible' });
  });

  test('a comment with a listed term is reported', async () => {
    const comment = await createComment(await createPost({ authorId }), { authorId, body: `بيع ${TERM}` });

    expect(await findReportsAfterTriggers(comment)).toMatchObject([
      { targetType: 'comment', matchedTerms: [TERM] },
    ]);
  });

  test('a post without a listed term is not reported', async () => {
    expect(await findReportsAfterTriggers(await createPost({ authorId }))).toEqual([]);
  });

  test('an edit that adds a listed term is reported', async () => {
    const post = await createPost({ authorId });

    await adminFirestore.doc(`posts/${post.id}`).update({ title: TERM });

    expect(await findReportsAfterTriggers(post)).toHaveLength(1);
  });

  test('a repeated event does not report a dismissed text again', async () => {
    const post = await createPost({ authorId, title: TERM });
    const [report] = await findReportsAfterTriggers(post);
    await applyAction(moderator, report.id, 'dismiss');

    await screenPost.handler({ params: { targetId: post.id }, before: null, after: post });

    expect(await findReports(post.id)).toMatchObject([{ state: 'dismissed' }]);
  });

  test('entries that were mistyped in the console are skipped', async () => {
    await setTerms([null, 7, '', TERM]);

    expect(await findReportsAfterTriggers(await createPost({ authorId, title: TERM }))).toHaveLength(1);
  });
});

describe('updateTermList', () => {
  function updateTermList(term, isListed) {
    return moderator.callFunction('updateTermList', { term, isListed });
  }

  test('adds a term once', async () => {
    await updateTermList(' casino ', true);

    expect(await updateTermList('casino', true)).toEqual({ terms: ['casino', TERM] });
  });

  test('removes a term', async () => {
    await updateTermList(TERM, false);

    expect(await getDocument(TERM_LIST_PATH)).toMatchObject({ terms: [] });
  });

  test('refuses a term that could never match', async () => {
    await expectRefusal(updateTermList('!!!', true), 'termUnmatchable');
  });

  test('refuses a term beyond the limit', async () => {
    await setTerms(Array.from({ length: TERM_MAX_COUNT }, (_, index) => `term${index}`));

    await expectRefusal(updateTermList('casino', true), 'termListFull');
  });
});
