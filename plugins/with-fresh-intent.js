const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

// Android starts an Activity from Recents with the intent that first opened it, link included.
const DROP_OLD_LINK = `\
    val fromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || fromRecents) intent.data = null`;

// React Native drops a new intent that comes before JavaScript runs, as one does when the process
// was dead and its task was not. `Linking.getInitialURL` reads the Activity's intent instead.
const KEEP_NEW_LINK = `\
  override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }`;

const ON_CREATE = /override fun onCreate\(/;

const insert = (src, tag, newSrc, offset) =>
  CodeGenerator.mergeContents({ src, tag, newSrc, offset, anchor: ON_CREATE, comment: '//' })
    .contents;

/**
 * Makes the link that the app reads at its start the one just tapped, and never an older one.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withMainActivity(config, (withActivity) => {
    const activity = withActivity.modResults;
    activity.contents = insert(activity.contents, 'drop-old-link', DROP_OLD_LINK, 1);
    activity.contents = insert(activity.contents, 'keep-new-link', KEEP_NEW_LINK, 0);
    return withActivity;
  });
