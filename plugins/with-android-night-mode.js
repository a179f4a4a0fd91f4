const { AndroidConfig, CodeGenerator, withMainApplication } = require('expo/config-plugins');

/**
 * Forces night mode on Android. React Native and AppCompat colour the navigation bar and native
 * dialogs by that mode, so a phone set to light would frame the dark app in white.
 */
module.exports = function withAndroidNightMode(config) {
  return withMainApplication(config, (modConfig) => {
    const source = AndroidConfig.CodeMod.addImports(
      modConfig.modResults.contents,
      ['androidx.appcompat.app.AppCompatDelegate'],
      false,
    );
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: source,
      newSrc: '    AppCompatDelegate.setDefaultNightMode(AppCompatDelegate.MODE_NIGHT_YES)',
      tag: 'night-mode',
      anchor: /super\.onCreate\(\)/,
      offset: 1,
      comment: '    //',
    }).contents;
    return modConfig;
  });
};
