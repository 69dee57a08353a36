const { readdir, readFile, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { withFinalizedMod } = require('expo/config-plugins');

const ENTRY_VIEW_PATTERN = /WidgetsEntryView\(entry: entry\)$/m;

/**
 * Lays the iOS widgets out right to left on a phone in any language. The extension does not share the app's
 * localization, and expo-widgets has no modifier for the layout direction.
 */
module.exports = function withRightToLeftWidgets(config) {
  return withFinalizedMod(config, [
    'ios',
    async (iosConfig) => {
      const targetDirectory = path.join(iosConfig.modRequest.platformProjectRoot, 'ExpoWidgetsTarget');
      const fileNames = (await readdir(targetDirectory)).filter((fileName) => fileName.endsWith('.swift'));
      for (const filePath of fileNames.map((fileName) => path.join(targetDirectory, fileName))) {
        const source = await readFile(filePath, 'utf8');
        await writeFile(
          filePath,
          source.replace(ENTRY_VIEW_PATTERN, '$&.environment(\\.layoutDirection, .rightToLeft)'),
        );
      }
      return iosConfig;
    },
  ]);
};
