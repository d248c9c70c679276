import { createTestOffer } from '@sparegryde/domain/testing/builders';
import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../testing/render-screen';
import { DealBadges } from './deal-badges';

const deal = createTestOffer({ storeId: 'netto' });

async function renderBadges(costOre: number): Promise<void> {
  await renderScreen(() => <DealBadges cost={{ deal, costOre, regularCostOre: 1000 }} />);
}

test('DealBadges shows the store and the estimated discount', async () => {
  await renderBadges(600);
  expect(screen.getByText(/Netto.*40/)).toBeOnTheScreen();
});

test('DealBadges shows only the store when the estimated discount is implausible', async () => {
  await renderBadges(200);
  expect(screen.getByText('Netto')).toBeOnTheScreen();
});
