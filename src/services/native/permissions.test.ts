import {Platform} from 'react-native';
import {checkMultiple, requestMultiple} from 'react-native-permissions';
import {nativePermissions} from './permissions';

jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);

const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';

test.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
])('maps the system status %s to %s', async (systemStatus, expectedStatus) => {
  checkMultiple.mockResolvedValue({'ios.permission.CAMERA': systemStatus});
  expect(await nativePermissions.getStatus('camera')).toBe(expectedStatus);
});

test.each([
  ['android', [FINE_LOCATION, COARSE_LOCATION]],
  ['ios', ['ios.permission.LOCATION_WHEN_IN_USE']],
])(
  'requests foreground location on %s',
  async (platform, expectedPermissions) => {
    jest.replaceProperty(Platform, 'OS', platform);
    await nativePermissions.requestPermission('location');
    expect(requestMultiple).toHaveBeenLastCalledWith(expectedPermissions);
  },
);

test('approximate location counts as granted', async () => {
  requestMultiple.mockResolvedValue({
    [FINE_LOCATION]: 'denied',
    [COARSE_LOCATION]: 'granted',
  });
  expect(await nativePermissions.requestPermission('location')).toBe('granted');
});
