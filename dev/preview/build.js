const fs = require('node:fs');
const path = require('node:path');
const Metro = require('metro');
const {readStaticFiles} = require('./staticFiles');

const OUTPUT_DIRECTORY = path.join(__dirname, '../../artifacts/preview');
const BUNDLE_FILE_NAME = 'app.js';

async function buildPreview() {
  const config = await Metro.loadConfig({
    config: require.resolve('./metro.config'),
  });
  // Unminified, so that a failed browser test has a readable stack trace.
  const {code} = await Metro.runBuild(config, {
    entry: 'dev/preview/index.ts',
    platform: 'web',
    dev: false,
    minify: false,
  });
  const files = readStaticFiles(BUNDLE_FILE_NAME).set(BUNDLE_FILE_NAME, code);
  fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  for (const [fileName, content] of files) {
    fs.writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), content);
  }
  console.log(`Wrote the preview to ${OUTPUT_DIRECTORY}.`);
}

buildPreview();
