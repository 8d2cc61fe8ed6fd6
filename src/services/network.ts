export interface NetworkService {
  /** The server's origin, without a trailing slash. */
  apiBaseUrl: string;
  /** Sends a request. Compresses a string body when the request has `Content-Encoding: gzip`. */
  fetch(request: Request): Promise<Response>;
  /** Reports the current connectivity and each change. Returns a function that unsubscribes. */
  subscribeToConnectivity(listener: (isConnected: boolean) => void): () => void;
}
