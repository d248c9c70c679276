import {
  useContext,
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { ColorSchemeContext, useColors } from '../../hooks/use-theme';
import { ErrorText } from './error-text';
import { Icon, type IconName } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'secureTextEntry'> {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  icon?: IconName;
  /** Text after the value, such as `kcal`. */
  unit?: string;
  isPassword?: boolean;
  trailing?: ReactNode;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  icon,
  unit,
  isPassword = false,
  trailing,
  className,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const colorScheme = useContext(ColorSchemeContext);
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <View className={twMerge('gap-1.5', className)}>
      {!isLabelHidden && (
        <Text variant="label" color="text-muted" aria-hidden className="px-1">
          {label}
        </Text>
      )}
      <View
        className={twMerge(
          'flex-row items-center gap-2 rounded-xl border border-outline bg-surface pl-3.5 pr-1',
          isFocused && 'border-text',
          error !== undefined && 'border-primary',
        )}
      >
        {icon && <Icon name={icon} color="text-muted" />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          secureTextEntry={isPassword && !isRevealed}
          placeholderTextColor={colors['text-muted']}
          keyboardAppearance={colorScheme}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={2}
          className="min-h-[50px] flex-1 py-2 font-normal text-[16px] text-text"
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {unit !== undefined && (
          <Text variant="secondary" className="pr-2.5">
            {unit}
          </Text>
        )}
        {isPassword && (
          <IconButton
            variant="plain"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'hidePassword' : 'showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
      {error !== undefined && <ErrorText message={error} />}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" className="px-1">
          {hint}
        </Text>
      )}
    </View>
  );
}
