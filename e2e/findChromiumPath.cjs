const { execSync } = require('node:child_process');

function findChromiumPath() {
  return process.env.CHROMIUM_PATH ?? execSync('command -v chromium').toString().trim();
}

module.exports = { findChromiumPath };
