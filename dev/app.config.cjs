const cloneDeepWith = require('lodash/cloneDeepWith');
const { expo } = require('../client/app.json');

function resolveAssetPath(value) {
  const isAssetPath = typeof value === 'string' && value.startsWith('./assets/');
  return isAssetPath ? value.replace('./', '../client/') : undefined;
}

const clientConfig = cloneDeepWith(expo, resolveAssetPath);

module.exports = {
  ...clientConfig,
  platforms: [...clientConfig.platforms, 'web'],
  web: { bundler: 'metro', output: 'single' },
};
