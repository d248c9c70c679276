import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { twMerge } from 'tailwind-merge';
import { RefreshControl } from './refresh-control';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';

interface ScreenProps extends ScreenHeaderProps, PropsWithChildren {
  /** Stays between the title and the scrolling content. */
  toolbar?: ReactNode;
  /** Stays under the content, above the keyboard. */
  footer?: ReactNode;
  /** False for a screen that brings its own list; the content then gets no padding. */
  isScrollable?: boolean;
  onRefresh?: () => void;
  isRefreshing?: boolean;
  contentClassName?: string;
}

export function Screen({
  toolbar,
  footer,
  isScrollable = true,
  onRefresh,
  isRefreshing = false,
  contentClassName,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  // The tab bar already covers the bottom inset.
  const bottomInset = useContext(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: bottomInset }}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <ScreenHeader {...headerProps} />
        {toolbar && <View className="gap-3 px-4 pb-3">{toolbar}</View>}
        {isScrollable ? (
          <ScrollView
            className="flex-1"
            contentContainerClassName={twMerge('grow gap-3 px-4 pb-6', contentClassName)}
            keyboardShouldPersistTaps="handled"
            refreshControl={
              onRefresh && <RefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />
            }
          >
            {children}
          </ScrollView>
        ) : (
          <View className={twMerge('flex-1', contentClassName)}>{children}</View>
        )}
        {footer && <View className="gap-2 px-4 py-3">{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}
