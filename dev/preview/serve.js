const Metro = require('metro');
const {DEV_BUNDLE_URL} = require('./staticFiles');

// `metro serve` would replace the configured port with its own default.
async function servePreview() {
  const config = await Metro.loadConfig({
    config: require.resolve('./metro.config'),
  });
  await Metro.runServer(config, {host: 'localhost'});
  const origin = `http://localhost:${config.server.port}`;
  console.log(`Preview: ${origin}`);
  // Starts the first build before a browser requests it. Metro reports a failed build itself.
  await fetch(origin + DEV_BUNDLE_URL, {method: 'HEAD'}).catch(() => {});
}

servePreview();
