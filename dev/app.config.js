const { expo } = require('../app.json');

// Plugins and asset paths are relative to the repository root and apply only to native builds.
const { name, slug, scheme, version, orientation, userInterfaceStyle } = expo;

module.exports = { name, slug, scheme, version, orientation, userInterfaceStyle };
