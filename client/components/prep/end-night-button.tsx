import { findCookedAt } from '@sparegryde/domain/prep/session';
import type { PrepSession } from '@sparegryde/domain/schemas/prep-session';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalizedText } from '../../hooks/use-language';
import { formatList } from '../../locales/list-format';
import { Button } from '../ui/button';
import { ConfirmSheet } from '../ui/confirm-sheet';

interface EndNightButtonProps {
  session: PrepSession;
  onEnd: () => void;
}

/** Ends a prep night early, after saying what becomes of its dishes. */
export function EndNightButton({ session, onEnd }: EndNightButtonProps): ReactElement {
  const { t } = useTranslation('prep');
  const localize = useLocalizedText();
  const [isConfirming, setIsConfirming] = useState(false);
  const cookedNames = session.dishes
    .filter((dish) => findCookedAt(session, dish) !== null)
    .map(({ recipe }) => localize(recipe.name));
  return (
    <>
      <Button
        variant="text"
        size="small"
        label={t('cooking.end')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('cooking.endTitle')}
        message={
          cookedNames.length > 0
            ? t('cooking.endWithLabels', { names: formatList(cookedNames) })
            : t('cooking.endWithoutLabels')
        }
        confirmLabel={t('cooking.endNow')}
        cancelLabel={t('cooking.keepCooking')}
        onConfirm={onEnd}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
