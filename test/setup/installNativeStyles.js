// Jest maps the import of global.css to this module, so className resolves as it does on a phone.
require('react-native-css-interop/dist/runtime/native/styles').injectData(
  require('../../.expo/test-styles.json'),
);
require('react-native-css-interop/dist/runtime/components');
