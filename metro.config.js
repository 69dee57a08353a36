const { existsSync } = require('node:fs');
const path = require('node:path');
const { createMetroConfig } = require('./metro.shared');

// Gradle and Xcode bundle with `export:embed`. Development packs include sources that a release may not ship.
const isNativeRelease = process.argv.includes('export:embed');
if (isNativeRelease && !existsSync(path.join(__dirname, 'assets', 'packs', '.release'))) {
  throw new Error('assets/packs does not hold release packs. Run "npm run build:release" first.');
}

module.exports = createMetroConfig(__dirname);
