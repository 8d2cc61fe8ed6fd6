const {mergeConfig} = require('@react-native/metro-config');
const phoneConfig = require('../../metro.config');
const {DEV_BUNDLE_URL, readStaticFiles} = require('./staticFiles');

/** Renders with react-native-web and prefers each library's browser build. */
function resolveRequest(context, moduleName, platform) {
  return context.resolveRequest(
    {
      ...context,
      preferNativePlatform: false,
      mainFields: ['browser', 'module', 'main'],
    },
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );
}

function enhanceMiddleware(metroMiddleware) {
  const staticFiles = readStaticFiles(DEV_BUNDLE_URL);
  return (request, response, next) => {
    const fileName = request.url.split('?')[0].slice(1) || 'index.html';
    if (!staticFiles.has(fileName)) {
      return metroMiddleware(request, response, next);
    }
    response.setHeader(
      'Content-Type',
      fileName.endsWith('.ttf') ? 'font/ttf' : 'text/html',
    );
    response.end(staticFiles.get(fileName));
  };
}

module.exports = mergeConfig(phoneConfig, {
  resolver: {platforms: ['web'], resolveRequest},
  serializer: {getModulesRunBeforeMainModule: () => []},
  server: {port: Number(process.env.PREVIEW_PORT ?? 8082), enhanceMiddleware},
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
    // The default is an absolute path, which would give each checkout its own cache keys.
    asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire',
  },
});
