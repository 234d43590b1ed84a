import { router, Stack, useRoute, type NativeStackNavigationOptions } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { HeaderButton } from '../controls/header-button';
import { SheetFrame } from '../layout/sheet-frame';
import { useFitsSheetCard } from '../theme/use-window-class';
import { useTranslator } from '../use-translator';
import { STACK_LISTENERS, STACK_OPTIONS } from './stack-options';

const SHEET_OPTIONS: NativeStackNavigationOptions = {
  ...STACK_OPTIONS,
  presentation: 'modal',
  headerTitleAlign: 'center',
  headerLeft: () => <CancelButton />,
};

// The native form sheet is unsuitable: Android's has no header, and iOS stretches its first scroll view under the keypad.
const FRAMED_SHEET_OPTIONS: NativeStackNavigationOptions = {
  ...SHEET_OPTIONS,
  presentation: 'transparentModal',
  animation: 'fade',
  headerShown: false,
};

interface Route {
  key?: string;
  name: string;
}

/**
 * Returns whether `route` is in the `(sheets)` group or above such a route in `routes`. iOS presents every screen
 * above a modal as a modal, which has no back button and so needs Cancel.
 */
function isSheet(route: Route, routes: Route[] = []): boolean {
  const lowerRoutes = routes.slice(
    0,
    routes.findIndex(({ key }) => key === route.key),
  );
  return [...lowerRoutes, route].some(({ name }) => name.startsWith('(sheets)/'));
}

/** A stack that presents the routes of its `(sheets)` group modally, and on a tablet as centered cards. */
export function SheetStack({ children }: { children: ReactNode }): ReactElement {
  const layoutKey = useRoute().key;
  const routes = useNavigationState((state) => state.routes.find(({ key }) => key === layoutKey)?.state?.routes);
  const isCard = useFitsSheetCard();
  // Decided once, because a change of presentation would remount an open form.
  const [isFramed] = useState(Platform.OS === 'ios' ? Platform.isPad : isCard);
  const sheetOptions = isFramed ? FRAMED_SHEET_OPTIONS : SHEET_OPTIONS;
  return (
    <Stack
      screenOptions={({ route }) => (isSheet(route, routes) ? sheetOptions : STACK_OPTIONS)}
      screenListeners={STACK_LISTENERS}
      screenLayout={({ route, options, children: screen }) =>
        isFramed && isSheet(route, routes) ? (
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

function CancelButton(): ReactElement {
  const t = useTranslator();
  return <HeaderButton label={t('Cancel')} onPress={() => router.back()} />;
}
