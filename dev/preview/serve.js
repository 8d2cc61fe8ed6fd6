const Metro = require('metro');
const tsx = require('tsx/cjs/api');
const {DEV_BUNDLE_URL} = require('./staticFiles');

const {SIGN_IN_CODE, TEST_PHONES} = tsx.require(
  '../../server/dev/testLogins.ts',
  module.filename,
);

function printSummary(origin) {
  const rows = [
    ['Preview', origin],
    ...Object.entries(TEST_PHONES).map(([role, phone]) => [
      `Test login (${role})`,
      phone,
    ]),
    ['Sign-in code', SIGN_IN_CODE],
  ];
  const lines = rows.map(([label, value]) => `  ${label.padEnd(20)}${value}`);
  console.log(`\nOpen the preview and sign in:\n\n${lines.join('\n')}\n`);
}

// `metro serve` would replace the configured port with its own default.
async function servePreview() {
  const config = await Metro.loadConfig({
    config: require.resolve('./metro.config'),
  });
  await Metro.runServer(config, {host: 'localhost'});
  const origin = `http://localhost:${config.server.port}`;
  console.log(`Building the preview for ${origin}`);
  // Starts the first build before a browser requests it. Metro reports a failed build itself.
  await fetch(origin + DEV_BUNDLE_URL, {method: 'HEAD'}).catch(() => {});
  // After the build, so that the start-up output of the other processes does not follow it.
  printSummary(origin);
}

servePreview();
