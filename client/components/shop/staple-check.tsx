import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalizedText } from '../../hooks/use-language';
import { Button } from '../ui/button';
import { Chip, ChipGroup } from '../ui/chip';
import { MenuGroup } from '../ui/menu-group';
import { MenuRow } from '../ui/menu-row';
import { Sheet } from '../ui/sheet';
import { useListView, useOpenList } from './list-context';

/** The staples are in a sheet, where a line that is added to the list moves none of them. */
export function StapleCheck(): ReactElement | null {
  const { t } = useTranslation(['shop', 'common']);
  const localize = useLocalizedText();
  const { editList } = useOpenList();
  const staples = useListView((view) => view.staples);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (staples.length === 0) return null;

  const closeSheet = (): void => setIsSheetVisible(false);
  return (
    <>
      <MenuGroup>
        <MenuRow
          icon="shaker-outline"
          title={t('staples.title')}
          subtitle={t('staples.count', { count: staples.length })}
          onPress={() => setIsSheetVisible(true)}
        />
      </MenuGroup>
      <Sheet
        isVisible={isSheetVisible}
        title={t('staples.title')}
        subtitle={t('staples.hint')}
        onClose={closeSheet}
        footer={<Button label={t('common:done')} onPress={closeSheet} />}
      >
        <ChipGroup>
          {staples.map(({ ingredient, isListed }) => (
            <Chip
              key={ingredient.id}
              label={localize(ingredient.name)}
              icon={isListed ? 'cart-check' : 'plus'}
              accessibilityLabel={t('staples.add', { name: localize(ingredient.name) })}
              isSelected={isListed}
              onPress={() =>
                editList({ kind: 'staple', key: ingredient.id, value: isListed ? null : true })
              }
            />
          ))}
        </ChipGroup>
      </Sheet>
    </>
  );
}
