const appJson = JSON.stringify(require('../app/app.json').expo);

// The app's paths are relative to app/, and this project's root is dev/.
const appConfig = JSON.parse(appJson.replaceAll('"./', '"../app/'));

module.exports = {
  ...appConfig,
  platforms: [...appConfig.platforms, 'web'],
  web: { output: 'single' },
};
