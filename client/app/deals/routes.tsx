import { TemporaryScreen } from '../navigation/temporary-screen';

export type DealsParamList = Record<never, never>;

export const DealsTab = TemporaryScreen;

export const dealsScreens = null;
