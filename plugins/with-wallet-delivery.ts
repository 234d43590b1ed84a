import type { ExpoConfig } from 'expo/config';
import { withXcodeProject, type ConfigPlugin, type XcodeProject } from 'expo/config-plugins';

const TARGET_NAME = 'WalletDeliveryExtension';
/** Relative to ios/. */
const SOURCE_DIRECTORY = '../modules/wallet-delivery/extension';

/** Adds the FinanceKit background delivery extension to a build with FINANCEKIT=1. */
const withWalletDelivery: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    const hasTarget = JSON.stringify(mod.modResults.pbxNativeTargetSection()).includes(TARGET_NAME);
    if (process.env.FINANCEKIT === '1' && !hasTarget) {
      addExtensionTarget(mod.modResults, mod);
    }
    return mod;
  });

function addExtensionTarget(project: XcodeProject, { ios, version }: ExpoConfig): void {
  const { objects } = project.hash.project;
  // addTarget makes the app depend on the target only when these sections exist.
  objects.PBXTargetDependency ??= {};
  objects.PBXContainerItemProxy ??= {};
  const bundleIdentifier = `${ios?.bundleIdentifier}.wallet-delivery`;
  const { uuid, pbxNativeTarget } = project.addTarget(TARGET_NAME, 'app_extension', TARGET_NAME, bundleIdentifier);

  // The library knows only Foundation extensions. An ExtensionKit extension has another type and destination.
  pbxNativeTarget.productType = '"com.apple.product-type.extensionkit-extension"';
  project.pbxFileReferenceSection()[pbxNativeTarget.productReference].explicitFileType =
    '"wrapper.extensionkit-extension"';
  Object.assign(project.pbxCopyfilesBuildPhaseObj(project.getFirstTarget().uuid), {
    name: '"Embed ExtensionKit Extensions"',
    dstPath: '"$(EXTENSIONS_FOLDER_PATH)"',
    // The products directory.
    dstSubfolderSpec: 16,
  });

  const sourcePaths = [`${SOURCE_DIRECTORY}/DeliveryExtension.swift`];
  const group = project.addPbxGroup(sourcePaths, TARGET_NAME, '""');
  project.addToPbxGroup(group.uuid, project.getFirstProject().firstProject.mainGroup);
  project.addBuildPhase(sourcePaths, 'PBXSourcesBuildPhase', 'Sources', uuid);

  const { buildConfigurations } = project.pbxXCConfigurationList()[pbxNativeTarget.buildConfigurationList];
  for (const { value: configurationId } of buildConfigurations) {
    Object.assign(project.pbxXCBuildConfigurationSection()[configurationId].buildSettings, {
      CODE_SIGN_ENTITLEMENTS: `"${SOURCE_DIRECTORY}/DeliveryExtension.entitlements"`,
      CURRENT_PROJECT_VERSION: `"${ios?.buildNumber ?? '1'}"`,
      GENERATE_INFOPLIST_FILE: 'YES',
      INFOPLIST_FILE: `"${SOURCE_DIRECTORY}/Info.plist"`,
      IPHONEOS_DEPLOYMENT_TARGET: '26.0',
      MARKETING_VERSION: `"${version}"`,
      SWIFT_VERSION: '5.0',
      TARGETED_DEVICE_FAMILY: '"1,2"',
      ...(ios?.appleTeamId && { DEVELOPMENT_TEAM: ios.appleTeamId }),
    });
  }
}

export default withWalletDelivery;
