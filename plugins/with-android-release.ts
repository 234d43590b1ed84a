import {
  AndroidConfig,
  CodeGenerator,
  withAppBuildGradle,
  withDangerousMod,
  withGradleProperties,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** WorkManager creates its Room database by reflection at launch, so R8 would remove the constructor. */
const KEEP_RULE = '-keep class * extends androidx.room.RoomDatabase { <init>(); }';

/** The template's 512 MB of Metaspace is too small for Kotlin and lint in a release build with this many modules. */
const GRADLE_JVM_ARGUMENTS = '-Xmx4096m -XX:MaxMetaspaceSize=2048m';

/** Gradle reads the variables, so no secret is written to the project. EAS Build fills in the same signing config. */
const SIGNING_SCRIPT = `android {
    signingConfigs {
        release {
            def keystorePath = System.getenv('ANDROID_KEYSTORE_PATH')
            storeFile = keystorePath ? rootDir.parentFile.toPath().resolve(keystorePath).toFile() : null
            storePassword = System.getenv('ANDROID_KEYSTORE_PASSWORD')
            keyAlias = System.getenv('ANDROID_KEY_ALIAS')
            keyPassword = System.getenv('ANDROID_KEY_PASSWORD') ?: System.getenv('ANDROID_KEYSTORE_PASSWORD')
        }
    }
    buildTypes.release.signingConfig = signingConfigs.release
}

gradle.taskGraph.whenReady { graph ->
    def signing = android.signingConfigs.release
    def isRelease = graph.hasTask(':app:packageRelease') || graph.hasTask(':app:packageReleaseBundle')
    if (isRelease && !(signing.storeFile?.isFile() && signing.storePassword && signing.keyAlias)) {
        throw new GradleException('A release build needs your signing key. Set ANDROID_KEYSTORE_PATH to an existing ' +
            'keystore, and set ANDROID_KEYSTORE_PASSWORD and ANDROID_KEY_ALIAS. See docs/building.md.')
    }
}`;

const withReleaseSigning: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'release-signing',
      src: mod.modResults.contents,
      newSrc: SIGNING_SCRIPT,
      anchor: /^dependencies \{/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });

const withKeepRule: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const rulesPath = path.join(mod.modRequest.platformProjectRoot, 'app/proguard-rules.pro');
      const { contents } = CodeGenerator.mergeContents({
        tag: 'work-manager',
        src: await readFile(rulesPath, 'utf8'),
        newSrc: KEEP_RULE,
        anchor: /project specific keep options/,
        offset: 1,
        comment: '#',
      });
      await writeFile(rulesPath, contents);
      return mod;
    },
  ]);

const withGradleMemory: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'org.gradle.jvmargs',
      GRADLE_JVM_ARGUMENTS,
    );
    return mod;
  });

/** Makes an Android release build compile, start, and use the publisher's key instead of the public debug key. */
const withAndroidRelease: ConfigPlugin = (config) =>
  withPlugins(config, [withReleaseSigning, withKeepRule, withGradleMemory]);

export default withAndroidRelease;
