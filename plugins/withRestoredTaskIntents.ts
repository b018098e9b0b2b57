import { CodeGenerator, type ConfigPlugin, withMainActivity } from 'expo/config-plugins';

const IMPORTS = `import android.content.Intent
import expo.modules.shareintent.ExpoShareIntentSingleton`;

const DISCARD_HANDLED_INTENT = `    if (savedInstanceState != null || (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0) {
      intent.setDataAndType(null, null)
    }`;

const RETAIN_NEW_INTENT = `  override fun onNewIntent(intent: Intent) {
    setIntent(intent)
    if (intent.type != null) ExpoShareIntentSingleton.intent = intent
    super.onNewIntent(intent)
  }`;

const INSERTIONS = [
  { tag: 'intent-imports', anchor: /^import android\.os\.Bundle/, newSrc: IMPORTS },
  {
    tag: 'discard-handled-intent',
    anchor: /override fun onCreate\(/,
    newSrc: DISCARD_HANDLED_INTENT,
  },
  { tag: 'retain-new-intent', anchor: /^class MainActivity/, newSrc: RETAIN_NEW_INTENT },
];

/**
 * When Android restores a task whose process it killed, it replays the task's first intent, and
 * React Native drops the new one because JavaScript has not started. Without this plugin an old
 * share would open Capture again, and a new share or Quick add would be lost.
 */
const withRestoredTaskIntents: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    for (const insertion of INSERTIONS) {
      modConfig.modResults.contents = CodeGenerator.mergeContents({
        ...insertion,
        src: modConfig.modResults.contents,
        offset: 1,
        comment: '//',
      }).contents;
    }
    return modConfig;
  });

export default withRestoredTaskIntents;
