import type { ReactElement } from 'react';
import { RefreshControl as NativeRefreshControl, type RefreshControlProps } from 'react-native';
import { useColors } from '../../hooks/use-theme';

/** React Native's `RefreshControl` in the theme's colours. */
export function RefreshControl(props: RefreshControlProps): ReactElement {
  const colors = useColors();
  return (
    <NativeRefreshControl
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      {...props}
    />
  );
}
