const { copyFile, mkdir } = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/**
 * Installs `icon` as the Android drawable `notification_icon`, which notifee looks up by name.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ icon: string }>}
 */
module.exports = function withNotificationIcon(config, { icon }) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const outputDirectory = path.join(platformProjectRoot, 'app/src/main/res/drawable-xxxhdpi');
      await mkdir(outputDirectory, { recursive: true });
      await copyFile(
        path.join(projectRoot, icon),
        path.join(outputDirectory, 'notification_icon.png'),
      );
      return modConfig;
    },
  ]);
};
