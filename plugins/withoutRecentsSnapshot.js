const { withMainActivity } = require('expo/config-plugins');
const createInsertionMod = require('./createInsertionMod');

const KOTLIN_CODE = `  override fun onWindowFocusChanged(hasFocus: Boolean) {
    super.onWindowFocusChanged(hasFocus)
    if (android.os.Build.VERSION.SDK_INT >= android.os.Build.VERSION_CODES.TIRAMISU) {
      setRecentsScreenshotEnabled(false)
    } else if (hasFocus) {
      window.clearFlags(android.view.WindowManager.LayoutParams.FLAG_SECURE)
    } else {
      window.addFlags(android.view.WindowManager.LayoutParams.FLAG_SECURE)
    }
  }`;

/**
 * Android takes its recents snapshot before JavaScript can draw the lock cover. Before Android 13
 * only FLAG_SECURE prevents it; the flag is set only without focus, so screenshots still work.
 */
module.exports = function withoutRecentsSnapshot(config) {
  return withMainActivity(
    config,
    createInsertionMod({
      tag: 'phasewell-recents-snapshot',
      code: KOTLIN_CODE,
      anchor: /^class MainActivity\b.*\{$/,
      offset: 1,
    }),
  );
};
