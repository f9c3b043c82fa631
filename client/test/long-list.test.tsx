import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { launch, setOnline, standIn } from './support/launch';

const TOTAL = 1000;
const PAGE = 100;
const CARD = 160;
const SCREEN = { width: 390, height: 800 };

jest.setTimeout(240_000);

const mockRenders = new Map();

// A card's photo renders exactly when its card does.
jest.mock('@/components/venue-photo', () => ({
  VenuePhoto({ venue }) {
    mockRenders.set(venue.id, (mockRenders.get(venue.id) ?? 0) + 1);
    return require('react').createElement('Photo', { index: Number(venue.id) });
  },
}));

/** Answers the list with numbered copies of one real venue, and leaves every other call alone. */
function serveCopiesOf(venue) {
  const { fetch } = globalThis;
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(async (request, options) => {
      const url = new URL(request.url ?? request);
      if (url.pathname !== '/api/venues') return fetch(request, options);
      const first = Number(url.searchParams.get('cursor'));
      return Response.json({
        items: Array.from({ length: PAGE }, (_, index) => ({
          ...venue,
          id: String(first + index),
        })),
        nextCursor: first + PAGE < TOTAL ? String(first + PAGE) : null,
      });
    });
}

/** Does what a phone would: measures the mounted cards, then scrolls to the last of them. */
function scrollOn(list) {
  const photos = list.findAllByType('Photo');
  const height = list.props.data.length * CARD;
  act(() => {
    for (const photo of photos) {
      const layout = {
        x: 0,
        y: photo.props.index * CARD,
        width: SCREEN.width,
        height: CARD,
      };
      fireEvent(photo, 'layout', { nativeEvent: { layout } });
    }
  });
  const view = list.findByType('RCTScrollView');
  fireEvent(view, 'layout', { nativeEvent: { layout: SCREEN } });
  fireEvent(view, 'contentSizeChange', SCREEN.width, height);
  fireEvent.scroll(view, {
    nativeEvent: {
      contentOffset: {
        x: 0,
        y: (photos.at(-1).props.index + 1) * CARD - SCREEN.height,
      },
      contentSize: { width: SCREEN.width, height },
      layoutMeasurement: SCREEN,
    },
  });
}

test('1,000 venues scroll by, and are fetched again, without any card rendering twice', async () => {
  await standIn.registerVenue();
  serveCopiesOf((await standIn.guest.get('/venues')).items[0]);
  await launch();
  await screen.findAllByText('Palm Salon');
  const list = screen.UNSAFE_getByType(FlatList);

  while (mockRenders.size < TOTAL) {
    const seen = mockRenders.size;
    scrollOn(list);
    await waitFor(() => expect(mockRenders.size).toBeGreaterThan(seen), {
      interval: 10,
    });
  }
  expect(list.findAllByType('Photo').length).toBeLessThan(TOTAL / 5);

  setOnline(false);
  await setOnline(true);
  const calls = () =>
    jest
      .mocked(fetch)
      .mock.calls.filter(([{ url }]) => url?.includes('cursor=900'));
  await waitFor(() => expect(calls()).toHaveLength(2));
  await act(async () => {});

  expect([...mockRenders].filter(([, renders]) => renders > 1)).toEqual([]);
});
