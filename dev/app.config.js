const { version } = require('../package.json');

module.exports = {
  name: 'Racord',
  slug: 'racord-preview',
  version,
  platforms: ['web'],
  web: { output: 'single', favicon: '../assets/icons/icon.png' },
  experiments: { reactCompiler: true },
};
