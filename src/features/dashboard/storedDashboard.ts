import type {Schemas} from '../../api/types';
import type {StaffStorage} from '../../store/persistence/staffStorage';

type Dashboard = Schemas['Dashboard'];
type StoredDashboard = {dashboard: Dashboard; fetchedAtMs: number};

const getSlot = (storage: StaffStorage) =>
  storage.getUiSlot<StoredDashboard>('dashboard');

const serializeFigures = (dashboard: Dashboard | undefined): string =>
  JSON.stringify({...dashboard, serverTime: null});

/** Returns the stored response if it is of `date`. */
export function readStoredDashboard(
  storage: StaffStorage,
  date: string,
): StoredDashboard | undefined {
  const stored = getSlot(storage).read();
  return stored?.dashboard.date === date ? stored : undefined;
}

/** Replaces the stored response, unless only `serverTime` differs. */
export function storeDashboard(
  storage: StaffStorage,
  latest: StoredDashboard,
): void {
  const slot = getSlot(storage);
  const previous = slot.read()?.dashboard;
  if (serializeFigures(latest.dashboard) === serializeFigures(previous)) {
    return;
  }
  try {
    slot.write(latest);
  } catch {
    // A full disk must not fail the poll. The previous response stays, with its own time.
  }
}
