export type Position = {
  lat: number;
  lng: number;
  accuracyMeters: number;
  isMockLocation: boolean;
};

export interface LocationService {
  /** Resolves to null when there is no fix within `timeoutMs` or no permission. Never rejects. */
  getPosition(timeoutMs: number): Promise<Position | null>;
}
