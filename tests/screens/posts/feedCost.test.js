import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { PAGE_SIZE } from '../../../functions/shared/limits';
import { CACHE_MAX_BYTES } from '../../../services/storage/persistQueries';
import {
  buildImage,
  createDocument,
  createId,
  createMember,
  createSpace,
  renderApp,
  waitForDocument,
  waitUntil,
} from '../../support/app';
import {
  createLike,
  createListedPost,
  createPreviews,
  createSave,
  deletePreviews,
} from '../../support/posts';
import { holdReads, readMeter, releaseHeldReads, resetReadMeter } from '../../support/postsReadMeter';
import { findCard, getCardIds } from '../../support/postsScreen';

jest.mock('firebase/firestore', () =>
  require('../../support/postsReadMeter').meterFirestore(jest.requireActual('firebase/firestore')),
);

const POST_COUNT = 1000;
const ROW_HEIGHT = 100;

let space;
let previews;
let member;

beforeAll(async () => {
  await deletePreviews();
  space = await createSpace();
  const authors = await Promise.all(
    Array.from({ length: PAGE_SIZE }, () =>
      createDocument('profiles', { displayName: createId('Author '), level: 1, role: 'member' }),
    ),
  );
  const authorIds = authors.map((author) => author.id);
  previews = await createPreviews({ space, count: POST_COUNT, authorIds, images: [buildImage()] });
});

afterAll(deletePreviews);

beforeEach(async () => {
  member = await createMember();
  resetReadMeter();
});

async function renderSettledHome() {
  const app = await renderApp({ member });
  await findCard(previews[0]);
  await waitUntil(() => readMeter.pendingCount === 0);
  return app;
}

function getListLength() {
  return screen.UNSAFE_getByType(FlashList).props.data.length;
}

async function getStoredByteCount(storage) {
  const entries = await storage.multiGet(await storage.getAllKeys());
  return new TextEncoder().encode(entries.flat().join('')).length;
}

test('Home reads at most 120 documents in a community of 1,000 posts', async () => {
  const reactedPreviews = previews.slice(0, PAGE_SIZE / 2);
  await Promise.all(
    reactedPreviews.flatMap(({ id }) => [createLike(member.uid, id), createSave(member.uid, id)]),
  );

  await renderSettledHome();

  expect(readMeter.documentCount).toBeLessThanOrEqual(120);
});

test('an uncached feed page shows after two round trips', async () => {
  holdReads();
  await renderApp({ member });

  await act(releaseHeldReads);
  await waitUntil(() => readMeter.heldReads.length > 0);
  await act(releaseHeldReads);

  expect((await findCard(previews[0])).getByText(/^Author /)).toBeOnTheScreen();
});

test('a cached Home shows before any read is answered', async () => {
  const app = await renderSettledHome();
  holdReads();

  await app.restartApp();

  expect((await findCard(previews[0])).getByText(/^Author /)).toBeOnTheScreen();
});

test('mounted rows, listeners and the stored cache stay bounded after 1,000 posts', async () => {
  const app = await renderSettledHome();
  const initialListenerCount = readMeter.listenerCount;
  const list = screen.getByTestId('post-list');

  for (let loadedCount = PAGE_SIZE; loadedCount < POST_COUNT; loadedCount += PAGE_SIZE) {
    fireEvent(list, 'endReached');
    await waitFor(() => expect(getListLength()).toBeGreaterThan(loadedCount), { interval: 10 });
  }
  fireEvent.scroll(list, {
    nativeEvent: {
      contentOffset: { x: 0, y: (POST_COUNT - PAGE_SIZE) * ROW_HEIGHT },
      contentSize: { width: 390, height: POST_COUNT * ROW_HEIGHT },
      layoutMeasurement: { width: 390, height: PAGE_SIZE * ROW_HEIGHT },
    },
  });
  await findCard(previews.at(-1));

  expect(getCardIds().length).toBeLessThanOrEqual(3 * PAGE_SIZE);
  expect(readMeter.listenerCount).toBe(initialListenerCount);
  expect(await getStoredByteCount(app.services.storage)).toBeLessThan(CACHE_MAX_BYTES / 10);
});

// Last, because its post goes on top of the feed that the others read.
test('a Like costs at most 20 renders with 20 cards mounted', async () => {
  const post = await createListedPost({ authorId: null, spaceId: space.id });
  const app = await renderSettledHome();
  const likeButton = (await findCard(post)).getByLabelText(app.t('posts.actions.like'));
  await waitFor(() => expect(getCardIds().length).toBeGreaterThanOrEqual(20));

  const { rerenderCount, mountCount, rerendersByName } = await renderProbe.measureRenders(async () => {
    fireEvent.press(likeButton);
    await waitForDocument(`postPreviews/${post.id}`, { likeCount: 1 });
  });
  console.log(rerenderCount, mountCount, rerendersByName, readMeter);
  expect(rerenderCount + mountCount).toBeLessThanOrEqual(20);
});
