import type { NativeHost } from '../../native-host';

const ANDROID_CONSTANTS = {
  buttonClicked: 'buttonClicked',
  dismissed: 'dismissed',
  buttonPositive: -1,
  buttonNegative: -2,
  buttonNeutral: -3,
};
const ANDROID_BUTTON_KEYS = ['buttonNeutral', 'buttonNegative', 'buttonPositive'] as const;

export interface Alert {
  title: string;
  message?: string;
  buttons: { label: string | undefined; onPress(): void }[];
}

type AlertText = Pick<Alert, 'title' | 'message'>;
/** Each button maps its index to its label. */
type IosOptions = AlertText & { buttons: Record<number, string>[] };
type AndroidOptions = AlertText & Partial<Record<(typeof ANDROID_BUTTON_KEYS)[number], string>>;

/** Defines the modules behind `Alert.alert`, which append to `openAlerts`. */
export function installAlert(host: NativeHost, openAlerts: Alert[]): void {
  function alertWithArgs({ title, message, buttons }: IosOptions, onSelect: (index: number) => void): void {
    openAlerts.push({
      title,
      message,
      buttons: buttons.map((button, index) => ({ label: button[index], onPress: () => onSelect(index) })),
    });
  }

  function showAlert(options: AndroidOptions, _onError: unknown, onAction: (name: string, key: number) => void): void {
    const buttons = ANDROID_BUTTON_KEYS.filter((key) => key in options).map((key) => ({
      label: options[key],
      onPress: () => onAction(ANDROID_CONSTANTS.buttonClicked, ANDROID_CONSTANTS[key]),
    }));
    openAlerts.push({ title: options.title, message: options.message, buttons });
  }

  host.defineTurboModule('AlertManager', { alertWithArgs }, 'ios');
  host.defineTurboModule('DialogManagerAndroid', { getConstants: () => ANDROID_CONSTANTS, showAlert }, 'android');
}
