import {expect} from 'vitest';
import {DAY_MS} from '../../server/test/support/loopbackServer';
import {selectPendingItems} from '../../src/features/outbox/selectors';
import {NETWORK_FAULTS} from '../support/phoneNetwork';
import {advanceTime, pickItem} from './system';

const hasHeldRequest = phone => phone.network.listHeldPaths().length > 0;

const countHeldPulls = phone =>
  phone.network.listHeldPaths().filter(path => path === '/sync').length;

async function deliverRequests(_system, phone, choice) {
  for (
    let count = 0;
    count <= choice % 6 && hasHeldRequest(phone);
    count += 1
  ) {
    await phone.network.deliverRequest();
  }
}

export const networkSteps = {
  deliverRequests,
  async reconnectPhone(_system, phone, choice) {
    phone.device.isDiskFull = false;
    if (!phone.getWorkspace()) {
      await phone.signIn(pickItem(phone.users, choice).phone);
    }
    await phone.completeSync();
  },
  async disturbRequest(_system, phone, choice) {
    const fault = pickItem(NETWORK_FAULTS, choice);
    const pullCount = countHeldPulls(phone);
    const request =
      hasHeldRequest(phone) && (await phone.network.deliverRequest(fault));
    const isUnacknowledgedPush =
      request && request.headers.has('Server-Epoch') && fault !== 'duplicate';
    if (isUnacknowledgedPush) {
      expect(countHeldPulls(phone), 'pulls after an unacknowledged push').toBe(
        pullCount,
      );
    }
  },
};

export const deviceFaultSteps = {
  delayResponse: (_system, phone) =>
    hasHeldRequest(phone) && phone.network.delayResponse(),
  deliverLateRequests: (_system, phone) => phone.network.deliverLateRequests(),
  passTime: (system, _phone, choice) =>
    advanceTime(system, pickItem([3000, 11_000, 61_000], choice)),
  async failItemPermanently(_system, phone, choice) {
    const item =
      phone.isReady() && pickItem(phone.select(selectPendingItems), choice);
    if (item) {
      phone.network.failingIds.add(item.entityId);
      for (let runCount = 0; runCount < choice % 7; runCount += 1) {
        await phone.completeSync();
      }
    }
  },
  killApp: (_system, phone) => phone.restartApp(),
  killAppAtWrite: (_system, phone, choice) =>
    phone.killAfterWrites(choice % 16),
  fillDisk(_system, phone) {
    phone.device.isDiskFull = true;
  },
  cutPower(_system, phone, choice) {
    phone.disk.rollBackStore('outbox', choice % 11);
    phone.disk.rollBackStore('cache', choice % 7);
    return phone.restartApp();
  },
  deletePhoto(system, phone, choice) {
    const record = pickItem(
      system.savedRecords.filter(
        saved => saved.phone === phone && saved.proofKey,
      ),
      choice,
    );
    if (record) {
      record.isPhotoDeleted = true;
      phone.disk.values.delete(
        [...phone.disk.values.keys()].find(key =>
          key.endsWith(`${record.proofKey}.jpg`),
        ),
      );
    }
  },
  changeClock(system, phone, choice) {
    const timeMs = system.server.getTimeMs();
    phone
      .getClock()
      .setTimeMs(
        pickItem(
          [0, timeMs - DAY_MS, timeMs - 60_000, timeMs + DAY_MS],
          choice,
        ),
      );
  },
  loseGpsSignal(_system, phone) {
    phone.device.position = 'unresponsive';
  },
};

export const serverFaultSteps = {
  restartServer: ({server}) => server.restartApp(),
  backUpServer(system) {
    system.backup = {
      ...system.server.createBackup(),
      ownerVoidIds: system.ownerVoidIds,
    };
  },
  restoreServer(system) {
    system.server.restoreBackup(system.backup);
    // The exemption: no journal holds the online-only commands made after the backup.
    system.ownerVoidIds = system.backup.ownerVoidIds;
  },
};
