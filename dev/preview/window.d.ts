import type {FakeDevice} from '../fakes/fakeDevice';

declare global {
  interface Window {
    /**
     * The controls of the simulated phone. Before the page loads, a test may set any subset
     * with `Object.assign(window, {fakeDevice})`. `apiBaseUrl` is read once, at start-up.
     */
    fakeDevice: FakeDevice & {apiBaseUrl?: string};
  }
}
