import { expect, test } from 'vitest';
import { findFlyerWeekId } from './find-flyer-week';
import { readOfferFeed } from './sources/offer-feed';
import { createFeedCsv } from './testing/feed-builders';

test('findFlyerWeekId returns the week after the start of most flyers', async () => {
  const csv = createFeedCsv([
    { id: 'long-running', valid_from: '2026-10-26' },
    { id: 'thursday', valid_from: '2026-11-12' },
    { id: 'sunday', valid_from: '2026-11-15' },
  ]);
  const { rows } = await readOfferFeed(Buffer.from(csv), 'csv');
  expect(findFlyerWeekId(rows)).toBe('2026-W47');
});

test('findFlyerWeekId throws when there are no rows', () => {
  expect(() => findFlyerWeekId([])).toThrow('no readable rows');
});
