import {expect} from 'vitest';
import {DAY_MS} from '../../server/test/support/loopbackServer';
import {selectPendingItems} from '../../src/features/outbox/selectors';
import {NETWORK_FAULTS} from '../support/phoneNetwork';
import {advanceTime, pickItem} from './world';

const hasHeldRequest = phone => phone.network.listHeldPaths().length > 0;

async function deliverRequests(_world, phone, choice) {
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
  async reconnectPhone(_world, phone, choice) {
    phone.device.isDiskFull = false;
    if (!phone.getWorkspace()) {
      await phone.signIn(pickItem(phone.users, choice).phone);
    }
    await phone.completeSync();
  },
  async disturbRequest(_world, phone, choice) {
    const fault = pickItem(NETWORK_FAULTS, choice);
    const request =
      hasHeldRequest(phone) && (await phone.network.deliverRequest(fault));
    const isUnacknowledgedPush =
      request && request.headers.has('Server-Epoch') && fault !== 'duplicate';
    if (isUnacknowledgedPush) {
      expect(
        phone.network.listHeldPaths(),
        'requests after an unacknowledged push',
      ).not.toContain('/sync');
    }
  },
};

export const deviceFaultSteps = {
  delayResponse: (_world, phone) =>
    hasHeldRequest(phone) && phone.network.delayResponse(),
  deliverLateRequests: (_world, phone) => phone.network.deliverLateRequests(),
  passTime: (world, _phone, choice) =>
    advanceTime(world, pickItem([3000, 11_000, 61_000], choice)),
  async failItemPermanently(_world, phone, choice) {
    const item =
      phone.isReady() && pickItem(phone.select(selectPendingItems), choice);
    if (item) {
      phone.network.failingIds.add(item.entityId);
      for (let runCount = 0; runCount < choice % 7; runCount += 1) {
        await phone.completeSync();
      }
    }
  },
  killApp: (_world, phone) => phone.restartApp(),
  killAppAtWrite: (_world, phone, choice) => phone.killAfterWrites(choice % 16),
  fillDisk(_world, phone) {
    phone.device.isDiskFull = true;
  },
  cutPower(_world, phone, choice) {
    phone.disk.rollBackStore('outbox', choice % 11);
    phone.disk.rollBackStore('cache', choice % 7);
    return phone.restartApp();
  },
  deletePhoto(world, phone, choice) {
    const record = pickItem(
      world.savedRecords.filter(
        saved => saved.phone === phone && saved.proofKey,
      ),
      choice,
    );
    if (record) {
      record.isPhotoDeleted = true;
      phone.disk.values.delete(
        [...phone.disk.values.keys()].find(key =>
          key.includes(record.proofKey),
        ),
      );
    }
  },
  changeClock(world, phone, choice) {
    const timeMs = world.server.getTimeMs();
    phone
      .getClock()
      .setTimeMs(
        pickItem(
          [0, timeMs - DAY_MS, timeMs - 60_000, timeMs + DAY_MS],
          choice,
        ),
      );
  },
  loseGpsSignal(_world, phone) {
    phone.device.position = 'unresponsive';
  },
};

export const serverFaultSteps = {
  restartServer: ({server}) => server.restartApp(),
  backUpServer(world) {
    world.backup = {
      ...world.server.createBackup(),
      ownerVoidIds: world.ownerVoidIds,
    };
  },
  restoreServer(world) {
    world.server.restoreBackup(world.backup);
    // The exemption: no journal holds the online-only commands made after the backup.
    world.ownerVoidIds = world.backup.ownerVoidIds;
  },
};
