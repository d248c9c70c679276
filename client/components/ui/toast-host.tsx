import { useContext, type PropsWithChildren, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { Toaster } from 'sonner-native';
import { ColorSchemeContext, useColors } from '../../hooks/use-theme';
import { FONT_FAMILIES } from '../../theme';
import { Icon } from './icon';

/** sonner-native's own iOS overlay is modal, which hides the screen from VoiceOver during a toast. */
function NonModalOverlay({ children }: PropsWithChildren): ReactElement {
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  );
}

export function ToastHost(): ReactElement {
  const colors = useColors();
  return (
    <Toaster
      theme={useContext(ColorSchemeContext)}
      position="top-center"
      visibleToasts={2}
      ToasterOverlayWrapper={Platform.OS === 'ios' ? NonModalOverlay : undefined}
      icons={{
        success: <Icon name="check-circle" size={20} color="success" />,
        info: <Icon name="information" size={20} color="text-muted" />,
        error: <Icon name="alert-circle" size={20} color="primary" />,
      }}
      toastOptions={{
        style: { backgroundColor: colors.surface, borderColor: colors.outline, borderWidth: 1 },
        textContainerStyle: { flexDirection: 'row', alignItems: 'center', gap: 8 },
        buttonsStyle: { marginTop: -8, marginBottom: -8 },
        titleStyle: {
          flex: 1,
          color: colors.text,
          fontFamily: FONT_FAMILIES.medium,
          fontWeight: 'normal',
        },
        actionButtonStyle: {
          backgroundColor: colors['primary-container'],
          borderWidth: 0,
          justifyContent: 'center',
          minHeight: 44,
        },
        actionButtonTextStyle: {
          color: colors.primary,
          fontFamily: FONT_FAMILIES.medium,
          fontWeight: 'normal',
        },
      }}
    />
  );
}
