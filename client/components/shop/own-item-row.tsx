import type { OwnItem } from '@sparegryde/domain/shopping/entries';
import upperFirst from 'lodash/upperFirst';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../stores/profile-store';
import type { RowPosition } from '../ui/card-row';
import { Text } from '../ui/text';
import { useListView, useOpenList } from './list-context';
import { TickRow } from './tick-row';
import { useLineText } from './use-line-text';

interface OwnItemRowProps {
  itemId: string;
  position: RowPosition;
  onEdit: (item: OwnItem) => void;
}

export function OwnItemRow({ itemId, position, onEdit }: OwnItemRowProps): ReactElement | null {
  const { t } = useTranslation('shop');
  const { formatTickedBy } = useLineText();
  const { editList } = useOpenList();
  const isShared = useProfile().members.length > 1;
  const item = useListView(({ ownItems }) => ownItems.find(({ id }) => id === itemId));
  if (!item) return null;

  const origin = t(item.isCarriedOver ? 'ownItem.carriedOver' : 'ownItem.anyStore');
  const note = upperFirst(formatTickedBy(item.tickedBy) ?? origin);
  return (
    <TickRow
      name={item.name}
      description={note}
      isTicked={item.isTicked}
      position={position}
      detailsLabel={t('ownItem.edit', { name: item.name })}
      onToggle={() =>
        editList({ kind: 'own-item-tick', key: itemId, value: item.isTicked ? null : true })
      }
      onOpenDetails={() => onEdit(item)}
    >
      {(isShared || item.isCarriedOver) && (
        <Text variant="secondary" numberOfLines={1}>
          {note}
        </Text>
      )}
    </TickRow>
  );
}
