const { existsSync } = require('node:fs');
const { delimiter, join } = require('node:path');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The system browser: CHROMIUM_PATH if it is set, or else the one on PATH. */
function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(delimiter)
      .flatMap(directory => EXECUTABLE_NAMES.map(name => join(directory, name)))
      .find(path => existsSync(path));
  if (executablePath === undefined) {
    throw new Error('Chromium is not on PATH, and CHROMIUM_PATH is not set.');
  }
  return executablePath;
}

module.exports = { findChromium };
