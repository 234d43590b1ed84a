import type { ComponentType, ReactNode } from 'react';
import type { IconSource } from '../elements/icon';

export interface TabNavigatorProps {
  tabs: readonly { name: string; title: string; icon: IconSource }[];
}

export interface MenuAction {
  title: string;
  icon?: IconSource;
  isChecked?: boolean;
  isDestructive?: boolean;
  onSelect: () => void;
}

export interface Submenu {
  title: string;
  icon?: IconSource;
  sections: MenuAction[][];
}

export type MenuItem = MenuAction | Submenu;

export interface MenuProps {
  /** The accessibility label of the button that opens the menu. */
  label: string;
  /** An empty section is not shown. */
  sections: MenuItem[][];
  /** The button's content. It must not handle touches itself. */
  children: ReactNode;
}

/** The picker is open while it is mounted. Dates are `YYYY-MM-DD`. */
export interface DatePickerProps {
  date: string;
  onSelect: (date: string) => void;
  /** Not called by a picker that stays open after a choice. */
  onDismiss: () => void;
}

export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

export interface ConfirmationDialog extends Confirmation {
  cancelLabel: string;
}

/** The controls that the operating system draws. An entry point passes in their implementations. */
export interface Controls {
  TabNavigator: ComponentType<TabNavigatorProps>;
  Menu: ComponentType<MenuProps>;
  DatePicker: ComponentType<DatePickerProps>;
  /** Screens call it through `useConfirmAction`, which adds the translated `cancelLabel`. */
  confirmAction: (confirmation: ConfirmationDialog) => Promise<boolean>;
}

export type HapticFeedback = 'selection' | 'impact' | 'success' | 'error';

export interface Haptics {
  playFeedback(feedback: HapticFeedback): void;
}
