import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { playSelectionHaptic } from '../../services/haptics';
import { Icon } from './icon';
import { ROW_CLASSES, RowContent, type RowContentProps } from './row-content';

/** The mark alone, for a row that is its own checkbox. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  return (
    <Icon
      name={isChecked ? 'check-circle' : 'circle-outline'}
      size={28}
      color={isChecked ? 'success' : 'text-muted'}
    />
  );
}

interface CheckboxRowProps extends RowContentProps {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isDisabled?: boolean;
}

export function CheckboxRow({
  isChecked,
  onChange,
  isDisabled = false,
  ...content
}: CheckboxRowProps): ReactElement {
  return (
    <Pressable
      role="checkbox"
      aria-label={content.title}
      aria-checked={isChecked}
      accessibilityHint={content.subtitle}
      disabled={isDisabled}
      onPress={() => {
        playSelectionHaptic();
        onChange(!isChecked);
      }}
      className={twMerge(ROW_CLASSES, 'active:bg-surface-muted')}
    >
      <RowContent {...content} />
      <CheckMark isChecked={isChecked} />
    </Pressable>
  );
}
