import { formatPrice } from '@sparegryde/domain/money';
import { isComplete } from '@sparegryde/domain/shopping/list-view';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsCompact } from '../../hooks/use-is-compact';
import { FOOTER_SHADOW } from '../../theme';
import { IconButton } from '../ui/icon-button';
import { ProgressBar } from '../ui/progress-bar';
import { Text } from '../ui/text';
import { useListView } from './list-context';

const MAX_FONT_SCALE = 1.4;

/** Holds the add button too, where the thumb of the hand that holds the phone reaches it. */
export function TotalsFooter({ onAddItem }: { onAddItem: () => void }): ReactElement {
  const { t } = useTranslation('shop');
  const isCompact = useIsCompact();
  const totals = useListView((view) => view.totals);
  const { tickedCount, itemCount, tickedOre, totalOre } = totals;
  const isAllTicked = isComplete(totals);

  return (
    <View
      className="flex-row items-center gap-4 rounded-t-2xl bg-surface px-4 py-3"
      style={FOOTER_SHADOW}
    >
      <View className="flex-1 gap-2">
        <View
          className={
            isCompact
              ? 'flex-col-reverse'
              : 'flex-row flex-wrap-reverse items-center justify-between gap-x-2'
          }
        >
          <Text
            variant={isAllTicked ? 'label' : 'secondary'}
            color={isAllTicked ? 'success' : 'text-muted'}
            isTabular
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className="shrink"
          >
            {isAllTicked
              ? t('totals.complete')
              : t('totals.inBasket', { amount: formatPrice(tickedOre) })}
          </Text>
          <Text
            variant="heading"
            isTabular
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            aria-label={`${t('totals.total')} ${formatPrice(totalOre)}`}
          >
            {formatPrice(totalOre)}
          </Text>
        </View>
        <ProgressBar
          label={t('progress', { tickedCount, itemCount })}
          progress={itemCount === 0 ? 0 : tickedCount / itemCount}
          color="success"
        />
      </View>
      <IconButton
        variant="primary"
        icon="plus"
        className="h-12 w-12"
        label={t('ownItem.add')}
        onPress={onAddItem}
      />
    </View>
  );
}
