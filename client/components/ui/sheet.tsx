import { useEffect, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../../hooks/use-theme';
import { IconButton } from './icon-button';
import { Text } from './text';
import { ThemeScope } from './theme-scope';

const SLIDE_DISTANCE = 120;
const SLIDE_DURATION_MS = 220;
const MIN_BACKDROP_HEIGHT = 24;

interface SheetProps extends PropsWithChildren {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Stays visible under the scrolling content. */
  footer?: ReactNode;
  /** Keeps the height constant while the content changes, as it does during a search. */
  isFullHeight?: boolean;
}

function SheetPanel({
  onClose,
  title,
  subtitle,
  footer,
  isFullHeight = false,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    // Reanimated skips the animation when the reduced-motion setting is on.
    offset.set(withTiming(0, { duration: SLIDE_DURATION_MS }));
  }, [offset]);

  return (
    <Animated.View style={[{ flexShrink: 1, flexGrow: isFullHeight ? 1 : 0 }, slideStyle]}>
      <View
        onAccessibilityEscape={onClose}
        className="shrink grow rounded-t-3xl border-t border-surface-muted bg-background"
        style={{ paddingBottom: Math.max(insets.bottom, 16) }}
      >
        <View className="flex-row items-start gap-2 pb-3 pl-4 pr-2 pt-3">
          <View className="flex-1 gap-0.5 pt-2">
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {subtitle !== undefined && <Text variant="secondary">{subtitle}</Text>}
          </View>
          <IconButton variant="plain" icon="close" label={t('close')} onPress={onClose} />
        </View>
        <ScrollView
          className="shrink grow"
          contentContainerClassName="gap-3 px-4 pb-1"
          keyboardShouldPersistTaps="handled"
        >
          {children}
        </ScrollView>
        {footer && <View className="gap-2 px-4 pt-3">{footer}</View>}
      </View>
    </Animated.View>
  );
}

/** A modal bottom sheet. Android draws toasts behind it, so show its errors in a `Notice`. */
export function Sheet(props: SheetProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      visible={props.isVisible}
      onRequestClose={props.onClose}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <ThemeScope>
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: colors.scrim }}>
          <Pressable
            aria-hidden
            onPress={() => props.onClose()}
            className={props.isFullHeight ? 'grow-0' : 'grow'}
            style={{ minHeight: insets.top + MIN_BACKDROP_HEIGHT }}
          />
          <SheetPanel {...props} />
        </KeyboardAvoidingView>
      </ThemeScope>
    </Modal>
  );
}
