import type {ApiClient} from '../api/createApiClient';
import type {BillingService} from './billing';
import type {CameraService} from './camera';
import type {ClockService} from './clock';
import type {DocumentService} from './documents';
import type {FileService} from './files';
import type {LocationService} from './location';
import type {MapService} from './map';
import type {NetworkService} from './network';
import type {PermissionService} from './permissions';
import type {ShareService} from './share';
import type {PreferenceService, StorageService, TokenService} from './storage';

/** Everything that the app needs from the device. An entry point chooses the implementations. */
export interface Services {
  camera: CameraService;
  clock: ClockService;
  documents: DocumentService;
  files: FileService;
  location: LocationService;
  map: MapService;
  network: NetworkService;
  permissions: PermissionService;
  preferences: PreferenceService;
  share: ShareService;
  storage: StorageService;
  tokens: TokenService;
  createBilling(api: ApiClient): BillingService;
}
