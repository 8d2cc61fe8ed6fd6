import {createFakeDevice} from '../../../dev/fakes/fakeDevice';
import {createFakeStorage} from '../../../dev/fakes/storage';
import {openStaffStorage} from '../../store/persistence/staffStorage';
import {readStoredDashboard, storeDashboard} from './storedDashboard';

const TODAY = '2027-01-08';

const createResponse = (time, cashCollected) => ({
  dashboard: {date: TODAY, serverTime: `${TODAY}T${time}Z`, cashCollected},
  fetchedAtMs: Date.parse(`${TODAY}T${time}Z`),
});
const FIRST_RESPONSE = createResponse('04:00', 50_000);
const CHANGED_RESPONSE = createResponse('05:00', 80_000);

function createFixture() {
  const device = createFakeDevice();
  const service = createFakeStorage(new Map(), device);
  const storage = openStaffStorage(service, 'business.owner');
  storeDashboard(storage, FIRST_RESPONSE);
  return {device, service, storage};
}

test('a response with other figures replaces the stored one', () => {
  const {storage} = createFixture();

  storeDashboard(storage, CHANGED_RESPONSE);

  expect(readStoredDashboard(storage, TODAY)).toEqual(CHANGED_RESPONSE);
});

test('a response with the same figures is not written', () => {
  const {storage} = createFixture();

  storeDashboard(storage, createResponse('05:00', 50_000));

  expect(readStoredDashboard(storage, TODAY)).toEqual(FIRST_RESPONSE);
});

test('the response of an earlier date is not returned', () => {
  const {storage} = createFixture();

  expect(readStoredDashboard(storage, '2027-01-09')).toBeUndefined();
});

test('another staff member on the phone has no stored response', () => {
  const {service} = createFixture();

  const headStorage = openStaffStorage(service, 'business.head');

  expect(readStoredDashboard(headStorage, TODAY)).toBeUndefined();
});

test('a response that arrives after a sign-out is not stored', () => {
  const {storage} = createFixture();
  storage.close();
  storage.clearCache();

  storeDashboard(storage, CHANGED_RESPONSE);

  expect(readStoredDashboard(storage, TODAY)).toBeUndefined();
});

test('a full disk keeps the previous response', () => {
  const {device, storage} = createFixture();
  device.isDiskFull = true;

  storeDashboard(storage, CHANGED_RESPONSE);

  expect(readStoredDashboard(storage, TODAY)).toEqual(FIRST_RESPONSE);
});
