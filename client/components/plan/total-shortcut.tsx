import { formatWholePrice } from '@sparegryde/domain/money';
import type { ReactElement, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, type ScrollViewInstance } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Badge } from '../ui/badge';

interface TotalShortcutProps {
  totalOre: number;
  scrollViewRef: RefObject<ScrollViewInstance | null>;
}

/** Shows the total where the list opens later in the week, and scrolls up to the summary. */
export function TotalShortcut({ totalOre, scrollViewRef }: TotalShortcutProps): ReactElement {
  const { t } = useTranslation('plan');
  const isMotionReduced = useReducedMotion();
  const total = formatWholePrice(totalOre);
  return (
    <Pressable
      role="button"
      aria-label={t('summary.showLabel', { total })}
      onPress={() => scrollViewRef.current?.scrollTo({ y: 0, animated: !isMotionReduced })}
      className="ml-auto min-h-11 justify-center active:opacity-70"
    >
      <Badge
        tone="success"
        icon="format-vertical-align-top"
        label={t('summary.shortcut', { total })}
        className="py-1"
      />
    </Pressable>
  );
}
