import { ShopScreen } from './shop-screen';

export type ShopParamList = Record<never, never>;

export const ShopTab = ShopScreen;

export const shopScreens = null;
