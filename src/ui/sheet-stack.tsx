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

const isSheet = (route: { name: string }): boolean => route.name.startsWith('(sheets)/');

/** A stack that presents the routes of its `(sheets)` group modally, and on a tablet as centered cards. */
export function SheetStack({ children }: { children: ReactNode }): ReactElement {
  const isCard = useFitsSheetCard();
  // Decided once, because a change of presentation would remount an open form.
  const [isFramed] = useState(Platform.OS === 'ios' ? Platform.isPad : isCard);
  const sheetOptions = isFramed ? FRAMED_SHEET_OPTIONS : SHEET_OPTIONS;
  return (
    <Stack
      screenOptions={({ route }) => (isSheet(route) ? sheetOptions : STACK_OPTIONS)}
      screenLayout={({ route, options, children: screen }) =>
        isFramed && isSheet(route) ? (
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
