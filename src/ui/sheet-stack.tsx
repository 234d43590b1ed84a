import { Stack, type NativeStackNavigationOptions } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { SheetFrame } from './sheet-frame';
import { SHEET_OPTIONS, STACK_OPTIONS } from './stack-options';
import { useFitsSheetCard } from './use-fits-sheet-card';

// The native form sheet is unsuitable: Android's has no header, and iOS stretches its first scroll view under the keypad.
const FRAMED_SHEET_OPTIONS: NativeStackNavigationOptions = {
  ...SHEET_OPTIONS,
  presentation: 'transparentModal',
  animation: 'fade',
  headerShown: false,
};

interface Route {
  key: string;
  name: string;
}

/**
 * Returns whether `route` is in the `(sheets)` group or above such a route. iOS presents every screen above a modal as
 * a modal, which has no back button and so needs Cancel.
 */
function isSheet(route: Route, { routes }: { routes: Route[] }): boolean {
  const lowerRoutes = routes.slice(
    0,
    routes.findIndex(({ key }) => key === route.key),
  );
  return [...lowerRoutes, route].some(({ name }) => name.startsWith('(sheets)/'));
}

/** A stack that presents the routes of its `(sheets)` group modally, and on a tablet as centered cards. */
export function SheetStack({ children }: { children: ReactNode }): ReactElement {
  const isCard = useFitsSheetCard();
  // Decided once, because a change of presentation would remount an open form.
  const [isFramed] = useState(Platform.OS === 'ios' ? Platform.isPad : isCard);
  const sheetOptions = isFramed ? FRAMED_SHEET_OPTIONS : SHEET_OPTIONS;
  return (
    <Stack
      screenOptions={({ route, navigation }) => (isSheet(route, navigation.getState()) ? sheetOptions : STACK_OPTIONS)}
      screenLayout={({ route, navigation, options, children: screen }) =>
        isFramed && isSheet(route, navigation.getState()) ? (
          <SheetFrame
            title={options.title ?? ''}
            leadingButton={options.headerLeft?.({})}
            trailingButton={options.headerRight?.({})}
            isCard={isCard}
          >
            {screen}
          </SheetFrame>
        ) : (
          screen
        )
      }
    >
      {children}
    </Stack>
  );
}
