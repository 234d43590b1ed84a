import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { EXPO_OFFLINE_ENV } from '../../dev/node/child-processes';
import withNetworkSecurity from '../../plugins/with-network-security';
import { PRIVATE_DOMAINS } from '../../src/core/server/is-private-host';
import { APP_RETURN_ORIGIN, RETURN_PATH_PREFIX } from '../../src/core/server/log-in-with-openid';
import { createTestDirectory } from '../support/test-paths';

let transportSecurity;
let androidApplication;

beforeAll(() => {
  const args = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const output = execFileSync(process.execPath, args, { env: { ...process.env, ...EXPO_OFFLINE_ENV } });
  const { ios, android } = JSON.parse(output)._internal.modResults;
  transportSecurity = ios.infoPlist.NSAppTransportSecurity;
  androidApplication = android.manifest.manifest.application[0];
});

describe('the iOS project', () => {
  it.each([...PRIVATE_DOMAINS, '192.168.0.0/16', '100.64.0.0/10'])('allows plain HTTP to %s', (host) => {
    expect(transportSecurity.NSExceptionDomains[host].NSExceptionAllowsInsecureHTTPLoads).toBe(true);
  });

  it('keeps transport security on for public hosts', () => {
    expect(transportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });
});

describe('the Android project', () => {
  /** Introspection skips the mods that write files, so this runs ours directly. */
  async function generateNetworkSecurityConfig() {
    const platformProjectRoot = createTestDirectory();
    const config = withNetworkSecurity({ _internal: { projectRoot: platformProjectRoot } });
    await config.mods.android.dangerous({ ...config, modRequest: { platformProjectRoot } });
    return readFileSync(`${platformProjectRoot}/app/src/main/res/xml/network_security_config.xml`, 'utf8');
  }

  it('uses the network security configuration', () => {
    expect(androidApplication.$['android:networkSecurityConfig']).toBe('@xml/network_security_config');
  });

  it('trusts CAs that the user installed', async () => {
    expect(await generateNetworkSecurityConfig()).toContain('<certificates src="user" />');
  });

  it('allows plain HTTP', async () => {
    expect(await generateNetworkSecurityConfig()).toContain('cleartextTrafficPermitted="true"');
  });

  it('receives the OpenID callback', () => {
    const urlPrefixes = androidApplication.activity[0]['intent-filter']
      .flatMap(({ data = [] }) => data)
      .map(({ $ }) => `${$['android:scheme']}://${$['android:host']}${$['android:pathPrefix']}`);

    expect(urlPrefixes).toContain(APP_RETURN_ORIGIN + RETURN_PATH_PREFIX);
  });
});
