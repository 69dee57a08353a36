const { expo } = require('../../app.json');

module.exports = {
  name: expo.name,
  slug: expo.slug,
  scheme: expo.scheme,
  experiments: expo.experiments,
  platforms: expo.platforms,
};
