import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {Services} from '../types';
import {createNativeBilling} from './billing';
import {nativeCamera} from './camera';
import {nativeClock} from './clock';
import {nativeDocuments} from './documents';
import {nativeFiles} from './files';
import {GoogleMapView} from './GoogleMapView';
import {nativeLocation} from './location';
import {createNativeNetwork} from './network';
import {nativePermissions} from './permissions';
import {nativeShare} from './share';
import {nativeStorage} from './storage';
import {nativeTokens} from './tokens';

export function createNativeServices(apiBaseUrl: string): Services {
  return {
    camera: nativeCamera,
    clock: nativeClock,
    documents: nativeDocuments,
    files: nativeFiles,
    location: nativeLocation,
    map: {MapView: GoogleMapView},
    network: createNativeNetwork(apiBaseUrl),
    permissions: nativePermissions,
    preferences: createAsyncStorage('preferences'),
    share: nativeShare,
    storage: nativeStorage,
    tokens: nativeTokens,
    createBilling: createNativeBilling,
  };
}
