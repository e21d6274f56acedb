import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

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
  waitForTriggers,
  waitUntil,
} from '../../support/app';
import {
  createLike,
  createListedPost,
  createPreviews,
  createSave,
  deletePreviews,
} from '../../support/server/posts';
import { findCard, getCardIds, mockCardHeight } from '../../support/screens/posts';
import { holdReads, readMeter, releaseHeldReads, resetReadMeter } from '../../support/app/readMeter';

jest.mock('firebase/firestore', () =>
  require('../../support/app/readMeter').meterFirestore(jest.requireActual('firebase/firestore')),
);
// The challenge card's countdown re-renders each minute, which a render count must not include.
jest.mock('../../../hooks/useNow', () => ({ useNow: Date.now }));

let member;

beforeEach(async () => {
  member = await createMember();
  resetReadMeter();
});

test('a Like costs at most 20 renders with 20 cards mounted', async () => {
  await deletePreviews();
  const space = await createSpace();
  await createPreviews({ space, count: PAGE_SIZE - 1, images: [buildImage()] });
  const post = await createListedPost({ authorId: null, spaceId: space.id });
  const { t } = await renderApp({ member });
  await waitFor(() => expect(getCardIds()).toHaveLength(20));
  await waitUntil(async () => {
    const { commitCount } = await renderProbe.measureRenders(waitForTriggers);
    return commitCount === 0 && readMeter.pendingCount === 0 && !screen.queryByLabelText(t('common.loading'));
  });
  const likeButton = (await findCard(post)).getByLabelText(t('posts.actions.like'));

  const { rerenderCount, mountCount } = await renderProbe.measureRenders(async () => {
    fireEvent.press(likeButton);
    await waitForDocument(`postPreviews/${post.id}`, { likeCount: 1 });
  });

  expect(rerenderCount + mountCount).toBeLessThanOrEqual(20);
});

describe('in a community of 1,000 posts', () => {
  const POST_COUNT = 1000;
  const CARD_HEIGHT = 340;
  let previews;
  let cardHeightSpy;

  beforeAll(async () => {
    cardHeightSpy = mockCardHeight(CARD_HEIGHT);
    await deletePreviews();
    const authors = await Promise.all(
      Array.from({ length: PAGE_SIZE }, () =>
        createDocument('profiles', { displayName: createId('Author '), level: 1, role: 'member' }),
      ),
    );
    previews = await createPreviews({
      space: await createSpace(),
      count: POST_COUNT,
      authorIds: authors.map((author) => author.id),
      images: [buildImage()],
    });
  });

  afterAll(async () => {
    cardHeightSpy.mockRestore();
    await deletePreviews();
  });

  async function renderLoadedHome() {
    const app = await renderApp({ member });
    await findCard(previews[0]);
    await waitUntil(() => readMeter.pendingCount === 0);
    return app;
  }

  async function scrollToLastPost() {
    const list = screen.getByTestId('post-list');
    const listElement = screen.UNSAFE_getByType(FlashList);
    for (let loadedCount = PAGE_SIZE; loadedCount < POST_COUNT; loadedCount += PAGE_SIZE) {
      fireEvent(list, 'endReached');
      await waitUntil(() => listElement.props.data.length > loadedCount);
    }
    fireEvent.scroll(list, {
      nativeEvent: {
        contentOffset: { x: 0, y: (POST_COUNT - 2) * CARD_HEIGHT },
        contentSize: { width: 390, height: POST_COUNT * CARD_HEIGHT },
        layoutMeasurement: { width: 390, height: 2 * CARD_HEIGHT },
      },
    });
    await findCard(previews.at(-1));
  }

  test('Home reads at most 120 documents', async () => {
    const reactedPostIds = previews.slice(0, PAGE_SIZE / 2).map((preview) => preview.id);
    await Promise.all(
      reactedPostIds.flatMap((id) => [createLike(member.uid, id), createSave(member.uid, id)]),
    );

    await renderLoadedHome();

    expect(readMeter.documentCount).toBeLessThanOrEqual(120);
  });

  test('an uncached feed page shows with its authors after two round trips', async () => {
    holdReads();
    const { t } = await renderApp({ member });
    await screen.findByLabelText(t('common.loading'));

    await releaseHeldReads();
    await releaseHeldReads();

    expect((await findCard(previews[0])).getByText(/^Author /)).toBeOnTheScreen();
  });

  test('a cached Home shows with its authors before any read is answered', async () => {
    const app = await renderLoadedHome();
    holdReads();

    await app.restartApp();

    expect((await findCard(previews[0])).getByText(/^Author /)).toBeOnTheScreen();
  });

  test('scrolling to the last post leaves the rows, the listeners and the stored cache bounded', async () => {
    const { storage } = (await renderLoadedHome()).services;
    const initialListenerCount = readMeter.listenerCount;

    await scrollToLastPost();

    const storedText = (await storage.multiGet(await storage.getAllKeys())).flat().join('');
    expect(getCardIds().length).toBeLessThanOrEqual(PAGE_SIZE);
    expect(readMeter.listenerCount).toBeLessThanOrEqual(initialListenerCount);
    expect(Buffer.byteLength(storedText)).toBeLessThan(CACHE_MAX_BYTES / 10);
  });
});
