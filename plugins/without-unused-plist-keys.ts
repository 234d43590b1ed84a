import { withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/** expo-widgets declares Live Activities and expo-router declares Handoff, without an option to omit them. */
const UNUSED_KEYS = ['NSSupportsLiveActivities', 'NSSupportsLiveActivitiesFrequentUpdates', 'NSUserActivityTypes'];

/** Removes the capabilities that the app does not use. List it first, because mods run in reverse order. */
const withoutUnusedPlistKeys: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    UNUSED_KEYS.forEach((key) => delete mod.modResults[key]);
    // expo-task-manager adds "fetch", and the background task needs only "processing".
    mod.modResults.UIBackgroundModes = ['processing'];
    return mod;
  });

export default withoutUnusedPlistKeys;
