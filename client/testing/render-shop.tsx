import type { Profile } from '@sparegryde/domain/api/profile';
import { getListId, type StoredShoppingList } from '@sparegryde/domain/schemas/shopping-list';
import { createSampleList } from '@sparegryde/domain/testing/sample-list';
import { createSamplePlan } from '@sparegryde/domain/testing/sample-plan';
import type { ReactElement } from 'react';
import { ShopScreen } from '../app/shop/shop-screen';
import { useShopEffects } from '../app/shop/use-shop-effects';
import { useListCacheStore } from '../stores/shopping-stores';
import { createFakeServices, TEST_NOW_MS, type FakeServices } from './fake-services';
import { createListServer, type ListServer } from './list-server';
import { buildProfile, TEST_USER } from './profile-builder';
import { renderScreen } from './render-screen';

export const SHOP_PLAN = createSamplePlan({ userId: TEST_USER.id, weekId: '2027-W02' });
export const SHOP_LIST = createSampleList(SHOP_PLAN);

export interface ShopOptions {
  list?: StoredShoppingList;
  profile?: Profile;
  nowMs?: number;
  /** Runs after the server's handlers are set and the user's stores are loaded. */
  configureServices?: (services: FakeServices) => void;
}

export type RenderedShop = Awaited<ReturnType<typeof renderScreen>> & { server: ListServer };

function ShopWithEffects(): ReactElement {
  useShopEffects();
  return <ShopScreen />;
}

export function seedListCache(list: StoredShoppingList): void {
  useListCacheStore.setState({ lists: { [getListId(list)]: list } });
}

/** Renders the Shop tab for a paid user, against a server that holds `list`. */
export async function renderShop(options: ShopOptions = {}): Promise<RenderedShop> {
  const {
    list = SHOP_LIST,
    profile = buildProfile({ tier: 'pro' }),
    nowMs = TEST_NOW_MS,
  } = options;
  const services = createFakeServices({ clock: { now: () => nowMs } });
  const server = createListServer(list, services.clock);
  server.connect(services.api, profile.userId);
  const seedStores = (): void => options.configureServices?.(services);
  return { ...(await renderScreen(ShopWithEffects, { services, profile, seedStores })), server };
}
