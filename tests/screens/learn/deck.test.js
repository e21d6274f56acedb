import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import ImageViewer from 'react-native-image-viewing';

import { createMember, renderApp, waitForDocument } from '../../support/app';
import { createDeck, createProgress, getProgressPath } from '../../support/server/learn';

describe('a deck of five slides, in Arabic', () => {
  beforeAll(() => {
    jest.spyOn(Image, 'getSizeWithHeaders').mockImplementation((_url, _headers, onSize) => onSize(1280, 720));
  });

  async function openDeck(progressFields) {
    const [member, deck] = await Promise.all([createMember({ tier: 'pro', locale: 'ar' }), createDeck()]);
    await createProgress(member, deck, progressFields);
    const app = await renderApp({ member, route: ['Course', { itemId: deck.id }] });
    await screen.findByText(
      app.t('common.positionOf', { position: progressFields.positionSec + 1, total: 5 }),
    );
    return { app, member, deck };
  }

  /** A right-to-left list starts at its largest offset. */
  function swipeToSlide(index) {
    const width = 390;
    const pager = screen.UNSAFE_getByType(ImageViewer).findByProps({ pagingEnabled: true });
    fireEvent(pager, 'momentumScrollEnd', {
      nativeEvent: {
        contentOffset: { x: (4 - index) * width },
        contentSize: { width: 5 * width },
        layoutMeasurement: { width },
      },
    });
  }

  test('reopens at slide 2, and a forward swipe shows slide 3', async () => {
    const { app } = await openDeck({ positionSec: 1 });

    swipeToSlide(2);

    expect(await screen.findByText(app.t('common.positionOf', { position: 3, total: 5 }))).toBeOnTheScreen();
  });

  test('is completed once its last unseen slide is shown', async () => {
    const { member, deck } = await openDeck({ positionSec: 3, watchedRanges: [0, 4] });

    swipeToSlide(4);

    await waitForDocument(getProgressPath(member, deck), { completed: true });
  });
});
