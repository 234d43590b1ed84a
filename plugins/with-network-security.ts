import {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withInfoPlist,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

// Android cannot limit cleartext to address ranges, so isPrivateHost does.
const ANDROID_NETWORK_SECURITY_CONFIG = `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="true">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>
`;

// The hosts that isPrivateHost accepts. NSAllowsLocalNetworking adds names without a dot.
const PRIVATE_DOMAINS = ['localhost', 'local', 'lan', 'internal', 'home.arpa', 'ts.net'];
const PRIVATE_ADDRESS_RANGES = [
  '10.0.0.0/8',
  '100.64.0.0/10',
  '127.0.0.0/8',
  '169.254.0.0/16',
  '172.16.0.0/12',
  '192.168.0.0/16',
  '::1',
  'fc00::/7',
  'fe80::/10',
];

/** On iOS, an exception allows both plain HTTP and a certificate that the app trusts by its fingerprint. */
const withTransportSecurityExceptions: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    const exception = { NSExceptionAllowsInsecureHTTPLoads: true };
    mod.modResults.NSAppTransportSecurity = {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
      NSExceptionDomains: Object.fromEntries([
        ...PRIVATE_DOMAINS.map((domain) => [domain, { ...exception, NSIncludesSubdomains: true }]),
        ...PRIVATE_ADDRESS_RANGES.map((range) => [range, exception]),
      ]),
    };
    return mod;
  });

/** On iOS, the shared cache writes responses to disk with their request headers, which include the session token. */
const withDisabledUrlCache: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'url-cache',
      src: mod.modResults.contents,
      newSrc: '    URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0, directory: nil)',
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });

const withNetworkSecurityFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const outputDirectory = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(outputDirectory, { recursive: true });
      await writeFile(path.join(outputDirectory, 'network_security_config.xml'), ANDROID_NETWORK_SECURITY_CONFIG);
      return mod;
    },
  ]);

const withNetworkSecurityAttribute: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:networkSecurityConfig'] = '@xml/network_security_config';
    return mod;
  });

/** Lets release builds reach self-hosted servers: plain HTTP on private networks, and CAs that the user installed. */
const withNetworkSecurity: ConfigPlugin = (config) =>
  withPlugins(config, [
    withTransportSecurityExceptions,
    withDisabledUrlCache,
    withNetworkSecurityFile,
    withNetworkSecurityAttribute,
  ]);

export default withNetworkSecurity;
