import { i18n } from '../locales/i18n';
import { getErrorCode } from './app-error';

/** Returns the text that the user sees for `error`, in the current language. */
export function getErrorText(error: unknown): string {
  return i18n.t(getErrorCode(error), { ns: 'errors' });
}
