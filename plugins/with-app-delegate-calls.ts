import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

const INSERTIONS = [
  {
    tag: 'background-launch',
    anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
    offset: 0,
    newSrc: '    startJavaScriptUnlessSceneConnects()',
  },
  {
    tag: 'quick-action',
    anchor: /var reactNativeFactory:/,
    offset: 1,
    newSrc: `  public override func application(
    _ application: UIApplication,
    performActionFor shortcutItem: UIApplicationShortcutItem,
    completionHandler: @escaping (Bool) -> Void
  ) {
    openAddTransaction()
    completionHandler(true)
  }`,
  },
];

/** Makes the app delegate call the Swift functions in app-intents/. Prebuild fails when an anchor is missing. */
const withAppDelegateCalls: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    for (const insertion of INSERTIONS) {
      const src = mod.modResults.contents;
      mod.modResults.contents = CodeGenerator.mergeContents({ ...insertion, src, comment: '//' }).contents;
    }
    return mod;
  });

export default withAppDelegateCalls;
