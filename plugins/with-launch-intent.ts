import { CodeGenerator, withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

const INSERTIONS = [
  {
    tag: 'repeated-launch',
    anchor: /super\.onCreate\(null\)/,
    offset: 0,
    newSrc: `    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (isFromRecents || savedInstanceState != null) {
      intent = android.content.Intent.makeMainActivity(componentName)
    }`,
  },
  {
    // React Native drops a link that arrives while JavaScript starts, and then reads the activity's intent.
    tag: 'early-link',
    anchor: /class MainActivity/,
    offset: 1,
    newSrc: `  override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }`,
  },
];

/**
 * Makes the main activity handle a link or a shared text once. Android delivers the intent that first started a task
 * again when it reopens the task from Recents, or restores an activity that it had destroyed.
 */
const withLaunchIntent: ConfigPlugin = (config) =>
  withMainActivity(config, (mod) => {
    for (const insertion of INSERTIONS) {
      const src = mod.modResults.contents;
      mod.modResults.contents = CodeGenerator.mergeContents({ ...insertion, src, comment: '//' }).contents;
    }
    return mod;
  });

export default withLaunchIntent;
