/** Fails when a production bundle in dist/ contains a module from dev/. */
const fs = require('node:fs');

const { exitWithMessage } = require('./prerequisites');

for (const platform of ['ios', 'android']) {
  const [sourceMapPath] = fs.globSync(`dist/_expo/static/js/${platform}/*.map`);
  const { sources } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  const devSources = sources.filter(
    (source) => !source.includes('node_modules/') && /^\/?dev\//.test(source),
  );
  if (devSources.length > 0) {
    exitWithMessage(`The ${platform} bundle contains modules from dev/: ${devSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
