import type { Language } from '@sparegryde/domain/schemas/common';
import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/use-language';
import type { RefusedEdit } from '../../services/shopping/sync-state';
import { useChangeQueueStore } from '../../stores/shopping-stores';
import { Notice } from '../ui/notice';

const MAX_NAMED_ITEM_COUNT = 5;

function findItemName({ edit }: RefusedEdit, language: Language): string | null | undefined {
  if (edit.kind === 'own-item') return edit.value;
  return edit.kind === 'tick' ? edit.value?.name[language] : null;
}

/** Reports the changes that the server has refused permanently, until the user dismisses it. */
export function RefusalNotice(): ReactElement | null {
  const { t } = useTranslation('shop');
  const language = useLanguage();
  const refusedEdits = useChangeQueueStore((queue) => queue.refusedEdits);
  if (refusedEdits.length === 0) return null;

  const reasons = uniq(refusedEdits.map(({ reason }) => t(`refused.${reason}`)));
  const names = uniq(compact(refusedEdits.map((refused) => findItemName(refused, language))));
  const quotedNames = names.slice(0, MAX_NAMED_ITEM_COUNT).map((name) => `“${name}”`);
  return (
    <Notice
      tone="error"
      title={t('refused.title', { count: refusedEdits.length })}
      message={compact([reasons.join(' '), quotedNames.join(', ')]).join('\n')}
      action={{
        label: t('refused.dismiss'),
        onPress: () => useChangeQueueStore.setState({ refusedEdits: [] }),
      }}
    />
  );
}
