import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConfirmDialogHost } from '../components/ConfirmDialogHost';
import { useHasOpenSheet } from '../components/openSheets';
import { DeliveryPincodeProvider } from '../components/pincode/DeliveryPincodeProvider';
import { PincodeSheet } from '../components/pincode/PincodeSheet';
import { hideActionToast } from '../components/toast';
import { ToastHost } from '../components/ToastHost';
import { colors, fonts } from '../constants/theme';

// Each weight is a font family of its own, so `fontWeight` stays normal.
const NAVIGATION_THEME: Theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    background: colors.page,
    card: colors.surface,
    text: colors.text,
    border: colors.hairline,
  },
  fonts: {
    regular: { fontFamily: fonts.regular, fontWeight: 'normal' },
    medium: { fontFamily: fonts.medium, fontWeight: 'normal' },
    bold: { fontFamily: fonts.semibold, fontWeight: 'normal' },
    heavy: { fontFamily: fonts.bold, fontWeight: 'normal' },
  },
};

/** Hides the screens from screen readers while a sheet covers them. */
function SheetBackground({ children }: { children: ReactNode }): ReactElement {
  const hasOpenSheet = useHasOpenSheet();
  return (
    <View aria-hidden={hasOpenSheet} collapsable={false} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}

interface NavigationShellProps {
  /** A new value discards the navigation history and any open sheet. */
  resetKey?: string;
  children: ReactNode;
}

/** The navigation container, and the hosts of the sheets, the dialog and the toast that appear above it. */
export function NavigationShell({ resetKey, children }: NavigationShellProps): ReactElement {
  return (
    <>
      <StatusBar style="dark" />
      <NavigationContainer
        key={resetKey}
        theme={NAVIGATION_THEME}
        documentTitle={{ enabled: false }}
        onStateChange={hideActionToast}
      >
        <DeliveryPincodeProvider>
          <BottomSheetModalProvider>
            <SheetBackground>{children}</SheetBackground>
            <PincodeSheet />
          </BottomSheetModalProvider>
        </DeliveryPincodeProvider>
      </NavigationContainer>
      <ConfirmDialogHost />
      <ToastHost />
    </>
  );
}
