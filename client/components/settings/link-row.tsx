import type { ReactElement } from 'react';
import { openUrl } from '../../services/open-url';
import { Icon } from '../ui/icon';
import { MenuRow } from '../ui/menu-row';
import type { RowContentProps } from '../ui/row-content';

interface LinkRowProps extends RowContentProps {
  url: string;
}

export function LinkRow({ url, ...content }: LinkRowProps): ReactElement {
  return (
    <MenuRow
      {...content}
      trailing={<Icon name="open-in-new" size={18} color="text-muted" />}
      onPress={() => openUrl(url)}
    />
  );
}
