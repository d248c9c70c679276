import type { ReactElement } from 'react';
import { View, type TextInputProps } from 'react-native';
import { CodeField, Cursor } from 'react-native-confirmation-code-field';
import { twMerge } from 'tailwind-merge';
import { ErrorText } from '../ui/error-text';
import { Text } from '../ui/text';

const FORMATS = {
  digits: { otherCharacters: /\D/g, inputMode: 'numeric', autoComplete: 'one-time-code' },
  alphanumeric: { otherCharacters: /[^0-9A-Z]/g, inputMode: 'text', autoComplete: 'off' },
} as const;

interface CodeInputProps extends Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'> {
  label: string;
  format: keyof typeof FORMATS;
  length: number;
  value: string;
  onChange: (code: string) => void;
  error?: string;
}

export function CodeInput({
  label,
  format,
  length,
  value,
  onChange,
  error,
  ...inputProps
}: CodeInputProps): ReactElement {
  const { otherCharacters, ...keyboardProps } = FORMATS[format];
  return (
    <View className="gap-1.5">
      <Text variant="label" color="text-muted" aria-hidden className="px-1">
        {label}
      </Text>
      <CodeField
        {...keyboardProps}
        {...inputProps}
        aria-label={label}
        accessibilityHint={error}
        cellCount={length}
        // A pasted code may contain spaces, so the length is limited after they are removed.
        maxLength={undefined}
        value={value}
        onChangeText={(text) =>
          onChange(text.toUpperCase().replace(otherCharacters, '').slice(0, length))
        }
        rootStyle={{ gap: 4 }}
        renderCell={({ index, symbol, isFocused }) => (
          <View
            key={index}
            aria-hidden
            className={twMerge(
              'h-14 flex-1 items-center justify-center rounded-xl border border-outline bg-surface',
              index === length / 2 && 'ml-2',
              error !== undefined && 'border-primary',
              isFocused && 'border-2 border-text',
            )}
          >
            <Text variant="heading" maxFontSizeMultiplier={1.2} isTabular>
              {symbol || (isFocused && <Cursor />)}
            </Text>
          </View>
        )}
      />
      {error !== undefined && <ErrorText message={error} />}
    </View>
  );
}
