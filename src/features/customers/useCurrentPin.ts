import type {Coordinates} from '@dinavaravu/domain';
import {useState} from 'react';
import {useServices} from '../../hooks/useServices';

const POSITION_TIMEOUT_MS = 15_000;

type Status = 'idle' | 'locating' | 'denied' | 'blocked' | 'unavailable';

type CurrentPin = {status: Status; requestPin(): Promise<void>};

/** Reads the phone's position once, asking for permission first if that is needed. */
export const useCurrentPin = (
  onLocated: (pin: Coordinates) => void,
): CurrentPin => {
  const {location, permissions} = useServices();
  const [status, setStatus] = useState<Status>('idle');

  async function readPosition(): Promise<Status> {
    const permission = await permissions.requestPermission('location');
    if (permission !== 'granted') {
      return permission === 'blocked' ? 'blocked' : 'denied';
    }
    const position = await location.getPosition(POSITION_TIMEOUT_MS);
    if (!position) {
      return 'unavailable';
    }
    onLocated({lat: position.lat, lng: position.lng});
    return 'idle';
  }

  return {
    status,
    async requestPin() {
      setStatus('locating');
      setStatus(await readPosition().catch((): Status => 'unavailable'));
    },
  };
};
