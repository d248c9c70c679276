import { TemporaryScreen } from '../navigation/temporary-screen';

export type ShopParamList = Record<never, never>;

export const ShopTab = TemporaryScreen;

export const shopScreens = null;
