const {mergeConfig} = require('@react-native/metro-config');
const appConfig = require('../metro.config');

/**
 * A debug build loads from Metro only if GET /status succeeds, and `metro serve` has no such
 * route. The React Native CLI reads the header to recognize this project's Metro instance.
 */
const addStatusRoute = metroMiddleware => (request, response, next) => {
  if (request.url === '/status') {
    response.setHeader(
      'X-React-Native-Project-Root',
      encodeURI(appConfig.projectRoot),
    );
    response.end('packager-status:running');
  } else {
    metroMiddleware(request, response, next);
  }
};

module.exports = mergeConfig(appConfig, {
  server: {enhanceMiddleware: addStatusRoute},
});
