const releaseConfig = require('../app.config');

// This project's root is one directory below the release project's.
const rebasedConfig = JSON.parse(JSON.stringify(releaseConfig).replaceAll('"./assets/', '"../assets/'));

module.exports = { ...rebasedConfig, platforms: [...releaseConfig.platforms, 'web'] };
