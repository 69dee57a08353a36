const { CodeGenerator, withMainApplication } = require('expo/config-plugins');

/**
 * Forces right to left before Android creates the activity. React Native reads the direction when it measures
 * its root view, which on a first launch can happen before expo-localization has loaded and set it.
 */
module.exports = function withRightToLeftFirstLaunch(config) {
  return withMainApplication(config, (androidConfig) => {
    androidConfig.modResults.contents = CodeGenerator.mergeContents({
      src: androidConfig.modResults.contents,
      newSrc: '    com.facebook.react.modules.i18nmanager.I18nUtil.instance.forceRTL(this, true)',
      anchor: /super\.onCreate\(\)/,
      offset: 1,
      tag: 'right-to-left-first-launch',
      comment: '    //',
    }).contents;
    return androidConfig;
  });
};
