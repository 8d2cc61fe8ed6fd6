import {useEffect, useState} from 'react';
import {useServices} from '../../hooks/useServices';
import {useDraft} from '../forms/useDraft';

const MAX_REFUSAL_COUNT = 2;

type Prompt = {
  isRepeat: boolean;
  /** The system prompt can no longer be shown, so accepting opens system settings. */
  isBlocked: boolean;
};

type LocationPrompt = {
  prompt: Prompt | null;
  acceptPrompt(): Promise<void>;
  declinePrompt(): void;
};

/** On mount, decides whether to explain location. After a second refusal it never asks again. */
export const useLocationPrompt = (): LocationPrompt => {
  const {permissions} = useServices();
  const refusals = useDraft<number>('locationRefusalCount');
  const [prompt, setPrompt] = useState<Prompt | null>(null);

  useEffect(() => {
    permissions.getStatus('location').then(status => {
      const refusalCount = refusals.read() ?? 0;
      if (status !== 'granted' && refusalCount < MAX_REFUSAL_COUNT) {
        setPrompt({
          isRepeat: refusalCount > 0,
          isBlocked: status === 'blocked',
        });
      }
    });
  }, [permissions, refusals]);

  const countRefusal = (): void => refusals.save((refusals.read() ?? 0) + 1);

  return {
    prompt,
    async acceptPrompt() {
      setPrompt(null);
      if (prompt?.isBlocked) {
        countRefusal();
        await permissions.openSettings();
      } else if (
        (await permissions.requestPermission('location')) !== 'granted'
      ) {
        countRefusal();
      }
    },
    declinePrompt() {
      setPrompt(null);
      countRefusal();
    },
  };
};
