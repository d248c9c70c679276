const path = require('node:path');
const loadConfig = require('tailwindcss/loadConfig');

const clientConfig = loadConfig(path.join(__dirname, '../client/tailwind.config.ts'));

module.exports = {
  ...clientConfig,
  content: [...clientConfig.content, path.join(__dirname, 'client/**/*.tsx')],
};
