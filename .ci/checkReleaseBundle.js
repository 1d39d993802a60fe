// Fails if the bundles that `npm run bundle` wrote contain development or test code.
const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');

const DEVELOPMENT_SOURCE_PATTERN = /^\/(bench|dev|e2e|test)\/|\/react-native-web\//;

for (const platform of ['ios', 'android']) {
  const directory = path.join('dist', '_expo', 'static', 'js', platform);
  const mapName = fs.readdirSync(directory).find((name) => name.endsWith('.map'));
  const { sources } = JSON.parse(fs.readFileSync(path.join(directory, mapName), 'utf8'));

  assert.ok(sources.includes('/src/App.jsx'), `${mapName} does not list /src/App.jsx`);
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} sources, none for development`);
}
