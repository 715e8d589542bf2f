const { expo } = require('../app.json');

// Paths in an app config are relative to its own project root, so those of the app's are left out.
module.exports = {
  name: expo.name,
  slug: 'verbena-dev',
  scheme: expo.scheme,
  userInterfaceStyle: expo.userInterfaceStyle,
  web: { ...expo.web, favicon: require.resolve('../assets/favicon.png') },
  experiments: { reactCompiler: expo.experiments.reactCompiler },
};
