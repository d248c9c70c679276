import type { ReactElement } from 'react';
import { getErrorText } from '../../services/error-text';
import { Notice } from './notice';

/** Renders nothing while `error` is null. */
export function ErrorNotice({ error }: { error: unknown }): ReactElement | null {
  return error === null ? null : <Notice tone="error" message={getErrorText(error)} />;
}
