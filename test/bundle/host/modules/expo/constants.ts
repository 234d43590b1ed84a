import appConfig from '../../../../../app.config';
import type { NativeHost } from '../../native-host';

export function installConstants(host: NativeHost): void {
  host.defineExpoModule('ExponentConstants', { manifest: appConfig, executionEnvironment: 'bare' });
}
