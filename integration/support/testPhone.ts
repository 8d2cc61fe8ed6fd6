import {createFakeClock} from '../../dev/fakes/clock';
import {createFakeDevice} from '../../dev/fakes/fakeDevice';
import {createFakeFiles} from '../../dev/fakes/files';
import {createFakeLocation} from '../../dev/fakes/location';
import {
  createFakePreferences,
  createFakeStorage,
  createFakeTokens,
} from '../../dev/fakes/storage';
import {createAuthController} from '../../src/features/auth/createAuthController';
import {createPhoneDisk} from './phoneDisk';
import {createPhoneNetwork, waitUntilIdle} from './phoneNetwork';

const MAX_REQUESTS_PER_SYNC = 2000;

/** The app's production store and sync engine, without screens, on a simulated phone. */
export async function createTestPhone(server, networkObserver) {
  const device = createFakeDevice();
  const disk = createPhoneDisk();
  const network = createPhoneNetwork(server, networkObserver);
  let clock = createFakeClock(server.getTimeMs());
  let appProcess = {};
  let services;
  let auth;

  function createServices(owner) {
    const backingMap = disk.openBackingMap(owner);
    return {
      clock,
      files: createFakeFiles(backingMap, device),
      location: createFakeLocation(device, clock),
      preferences: createFakePreferences(backingMap),
      storage: createFakeStorage(backingMap, device),
      tokens: createFakeTokens(backingMap),
      network: {
        apiBaseUrl: server.url,
        fetch: request =>
          owner.isAlive ? network.holdRequest(request) : new Promise(() => {}),
      },
    };
  }

  const phone = {
    device,
    disk,
    network,
    getClock: () => clock,
    getServices: () => services,
    getAuthState: () => auth.getState(),
    getWorkspace: () => auth.getState().workspace,
    /** The screens open only after the first pull. */
    isReady: () => Boolean(phone.getWorkspace()?.store.getState().cache),
    isAlive: () => appProcess.isAlive,
    select: (selector, ...parameters) =>
      selector(phone.getWorkspace().store.getState(), ...parameters),
    dispatch: action => phone.getWorkspace().store.dispatch(action),
    killAfterWrites(writeCount) {
      appProcess.remainingWriteCount = writeCount;
    },
    async restartApp() {
      appProcess.isAlive = false;
      network.dropRequests();
      appProcess = {isAlive: true, remainingWriteCount: Infinity};
      clock = createFakeClock(clock.getTimeMs());
      services = createServices(appProcess);
      auth = createAuthController(services);
      await auth.restoreSignIn();
      await phone.startSync();
    },
    /** Does nothing for a deactivated staff member, who has no membership. */
    async signIn(phoneNumber) {
      const {token, staff, agentCode} = await server.signIn(phoneNumber);
      if (staff) {
        await auth.signIn({
          token,
          agentCode,
          staffId: staff.id,
          businessId: staff.businessId,
        });
        await phone.startSync();
      }
    },
    signOut: () => auth.signOut(),
    async startSync() {
      phone.getWorkspace()?.resumeSync();
      await waitUntilIdle();
    },
    /** Starts a sync and delivers its requests, without faults, until the app sends no more. */
    async completeSync() {
      await phone.startSync();
      return phone.deliverRequests();
    },
    /** Delivers each request with `fault`, until the app sends no more. */
    async deliverRequests(fault) {
      await waitUntilIdle();
      const requests = [];
      while (network.listHeldPaths().length > 0) {
        requests.push(await network.deliverRequest(fault));
        if (requests.length > MAX_REQUESTS_PER_SYNC) {
          throw new Error(
            `The sync did not end within ${MAX_REQUESTS_PER_SYNC} requests.`,
          );
        }
      }
      return requests;
    },
    /** Answers each request about `id` with our 500, and syncs until its item has failed. */
    async failItem(id) {
      network.failingIds.add(id);
      for (let runCount = 0; runCount < 5; runCount += 1) {
        await phone.completeSync();
      }
    },
  };
  await phone.restartApp();
  return phone;
}
