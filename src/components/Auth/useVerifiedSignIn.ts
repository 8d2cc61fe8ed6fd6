import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/types';
import {
  type FlushFailure,
  flushOutboxes,
} from '../../features/auth/flushOutboxes';
import {type UnboundAccount, useSignIn} from '../../features/auth/useSignIn';
import {useServices} from '../../hooks/useServices';
import {showToast} from '../ui';

type SignIn = Schemas['SignIn'];

type VerifiedSignIn = {
  /** Set while a failed flush waits for the user to retry or continue. */
  blocked: {signIn: SignIn; failure: FlushFailure} | null;
  flushAndContinue(signIn: SignIn): Promise<void>;
  continueSignIn(signIn: SignIn): Promise<void>;
};

/** The steps after a correct code: flush the outboxes of deactivated memberships, then enter the account. */
export const useVerifiedSignIn = (
  onUnbound: (account: UnboundAccount) => void,
): VerifiedSignIn => {
  const {t} = useTranslation();
  const services = useServices();
  const {enterAccount} = useSignIn();
  const [blocked, setBlocked] = useState<VerifiedSignIn['blocked']>(null);

  async function continueSignIn(signIn: SignIn): Promise<void> {
    setBlocked(null);
    const account = await enterAccount(signIn);
    if (account) {
      onUnbound(account);
    }
  }

  async function flushAndContinue(signIn: SignIn): Promise<void> {
    const {hasSentItems, failure} = await flushOutboxes(
      services,
      signIn.deactivatedMemberships,
    );
    if (failure) {
      setBlocked({signIn, failure});
      return;
    }
    if (hasSentItems) {
      showToast(t('auth.outboxFlush.sent'));
    }
    await continueSignIn(signIn);
  }

  return {blocked, flushAndContinue, continueSignIn};
};
