const fs = require('node:fs');
const path = require('node:path');

const DEV_BUNDLE_URL = '/dev/preview/index.bundle?platform=web';
const FONT_DIRECTORY = path.join(__dirname, '../../src/assets/fonts');

/** Returns the content of the preview's page and fonts, by file name. */
function readStaticFiles(bundleUrl) {
  const fontFileNames = fs
    .readdirSync(FONT_DIRECTORY)
    .filter(fileName => fileName.endsWith('.ttf'));
  const fontFaces = fontFileNames.map(
    fileName =>
      `@font-face {font-family: ${path.parse(fileName).name}; src: url(${fileName});}`,
  );
  const page = fs
    .readFileSync(path.join(__dirname, 'index.html'), 'utf8')
    .replace('/* FONT_FACES */', fontFaces.join('\n'))
    .replace('API_PORT', process.env.API_PORT ?? '3000')
    .replace('BUNDLE_URL', bundleUrl);
  return new Map([
    ['index.html', page],
    ...fontFileNames.map(fileName => [
      fileName,
      fs.readFileSync(path.join(FONT_DIRECTORY, fileName)),
    ]),
  ]);
}

module.exports = {DEV_BUNDLE_URL, readStaticFiles};
