import type {NetworkService} from '../../src/services/network';

/** Compresses the body as React Native's network layer does. Runs in a browser and in Node. */
export async function fetchWithGzip(request: Request): Promise<Response> {
  if (request.headers.get('Content-Encoding') !== 'gzip') {
    return fetch(request);
  }
  const compressedStream = (await request.blob())
    .stream()
    .pipeThrough(new CompressionStream('gzip'));
  const body = await new Response(compressedStream).arrayBuffer();
  const {url, method, headers, signal} = request;
  return fetch(url, {method, headers, signal, body});
}

/** Follows the browser's offline switch. */
export function createFakeNetwork(apiBaseUrl: string): NetworkService {
  return {
    apiBaseUrl,
    fetch: fetchWithGzip,
    subscribeToConnectivity(listener) {
      const reportConnectivity = () => listener(navigator.onLine);
      window.addEventListener('online', reportConnectivity);
      window.addEventListener('offline', reportConnectivity);
      reportConnectivity();
      return () => {
        window.removeEventListener('online', reportConnectivity);
        window.removeEventListener('offline', reportConnectivity);
      };
    },
  };
}
