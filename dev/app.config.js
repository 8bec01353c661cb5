const { version } = require('../package.json');

module.exports = {
  name: 'Rainvane',
  slug: 'rainvane-preview',
  scheme: 'rainvane',
  version,
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single', favicon: `${__dirname}/favicon.png` },
  experiments: { reactCompiler: true },
  extra: { router: { sitemap: false } },
};
