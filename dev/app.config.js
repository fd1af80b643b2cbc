const rootConfig = require('../app.json');

// The paths in the root configuration are relative to the repository, not to this project.
module.exports = JSON.parse(JSON.stringify(rootConfig), (_, value) =>
  typeof value === 'string' && value.startsWith('./') ? require.resolve(`../${value}`) : value,
);
