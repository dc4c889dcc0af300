const mobileConfig = require('../../mobile/metro.config');

// A Debug build loads "index" from Metro's project root.
module.exports = { ...mobileConfig, projectRoot: __dirname };
