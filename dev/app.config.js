const rootConfig = require('../app.json');

// Paths in the root configuration are relative to the repository, one level above this project.
module.exports = JSON.parse(JSON.stringify(rootConfig).replaceAll('"./', '"../'));
