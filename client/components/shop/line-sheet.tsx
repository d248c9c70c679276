import { getStore } from '@sparegryde/catalog/stores';
import { formatPrice } from '@sparegryde/domain/money';
import { formatWeight } from '@sparegryde/domain/shopping/format';
import type { ListNeed } from '@sparegryde/domain/shopping/needs';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/use-language';
import { Button } from '../ui/button';
import { MenuGroup } from '../ui/menu-group';
import { MenuRow } from '../ui/menu-row';
import { Sheet } from '../ui/sheet';
import { AtHomeForm } from './at-home-form';
import { useListView, useOpenList } from './list-context';
import { useLineText } from './use-line-text';

interface LineSheetProps {
  lineId: string;
  onClose: () => void;
}

/** Shows in full what a row abbreviates, and takes "already have". */
export function LineSheet({ lineId, onClose }: LineSheetProps): ReactElement | null {
  const { t } = useTranslation('shop');
  const language = useLanguage();
  const lineText = useLineText();
  const { editList } = useOpenList();
  const line = useListView(({ lines }) => lines.find(({ id }) => id === lineId));
  const need = useListView(({ needs }) =>
    needs.find(({ ingredient }) => ingredient.id === line?.product.ingredientId),
  );

  // Another member's change can remove the line while the sheet is open.
  useEffect(() => {
    if (!line) onClose();
  }, [line, onClose]);
  if (!line) return null;

  const { product, isTicked } = line;
  const storeName = getStore(product.storeId).name;
  const deal = lineText.describeDeal(product);
  const formatGrams = ({ ingredient }: ListNeed, grams: number): string =>
    formatWeight({ ingredient, grams }, language);

  function removeStaple(): void {
    editList({ kind: 'staple', key: product.ingredientId, value: null });
    onClose();
  }

  function renderActions(): ReactElement | null {
    if (!need || isTicked) return null;
    if (!need.ingredient.isStaple) return <AtHomeForm need={need} onSaved={onClose} />;
    return <Button variant="tonal" label={t('line.removeStaple')} onPress={removeStaple} />;
  }

  return (
    <Sheet
      isVisible
      title={product.name[language]}
      subtitle={`${lineText.formatAmount(product)} · ${formatPrice(product.lineOre)}`}
      onClose={onClose}
      footer={renderActions()}
    >
      <MenuGroup>
        <MenuRow
          icon={deal ? 'tag-outline' : 'storefront-outline'}
          title={product.offer?.productName ?? storeName}
          subtitle={deal ? `${storeName} · ${deal.text}` : t('line.regularPrice')}
        />
        {need && need.grams > 0 && (
          <MenuRow
            icon="silverware-fork-knife"
            title={t('line.needed', { amount: formatGrams(need, need.grams) })}
            subtitle={lineText.formatDishes(line)}
          />
        )}
        {need && need.atHomeGrams > 0 && (
          <MenuRow
            icon="home-outline"
            title={t('atHome.title')}
            subtitle={formatGrams(need, need.atHomeGrams)}
          />
        )}
        {need && line.shouldFreeze && (
          <MenuRow
            icon="snowflake"
            title={t('freeze.title')}
            subtitle={t('freeze.detail', { amount: formatGrams(need, need.freezeGrams) })}
          />
        )}
      </MenuGroup>
    </Sheet>
  );
}
