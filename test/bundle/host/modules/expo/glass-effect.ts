import type { NativeHost } from '../../native-host';

export function installGlassEffect(host: NativeHost): void {
  const hasLiquidGlass = host.device.systemVersion >= 26;
  const constants = { isLiquidGlassAvailable: hasLiquidGlass, isGlassEffectAPIAvailable: hasLiquidGlass };
  host.defineExpoModule('ExpoGlassEffect', constants, 'ios');
}
