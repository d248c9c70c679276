import { TemporaryScreen } from '../navigation/temporary-screen';

export type PrepParamList = Record<never, never>;

export const PrepTab = TemporaryScreen;

export const prepScreens = null;
