import type {Language} from '@dinavaravu/domain';
import {createApiClient} from '../../api/createApiClient';
import {readResponse} from '../../api/readResponse';
import type {Schemas} from '../../api/types';
import {useServices} from '../../hooks/useServices';
import {requestAccountDeletion} from '../account/deleteAccount';
import {useAuth} from './useAuth';

/** A verified phone number that has no business yet, or several. */
export type UnboundAccount = {
  token: string;
  memberships: Schemas['Membership'][];
  isDeactivated: boolean;
};

export type NewBusiness = {
  name: string;
  ownerName: string;
  defaultLang: Language;
  receiptPrefix: string;
};

type SignInSteps = {
  /** Resolves to the number of seconds before another code can be sent. */
  sendCode(phone: string): Promise<number>;
  verifyCode(phone: string, code: string): Promise<Schemas['SignIn']>;
  /** Revokes the tokens of deactivated memberships. Resolves to null when the user has been signed in. */
  enterAccount(signIn: Schemas['SignIn']): Promise<UnboundAccount | null>;
  chooseMembership(
    token: string,
    membership: Schemas['Membership'],
  ): Promise<void>;
  createBusiness(token: string, business: NewBusiness): Promise<void>;
  deleteUnboundAccount(token: string): Promise<void>;
};

/** Online only. */
export const useSignIn = (): SignInSteps => {
  const services = useServices();
  const auth = useAuth();

  const completeSignIn = (
    token: string,
    {staff, agentCode}: {staff: Schemas['Staff']; agentCode: string},
  ): Promise<void> =>
    auth.signIn({
      token,
      agentCode,
      staffId: staff.id,
      businessId: staff.businessId,
    });

  return {
    async sendCode(phone) {
      const response = await readResponse(
        createApiClient(services).POST('/auth/code', {body: {phone}}),
      );
      return response.resendAfterSeconds;
    },
    verifyCode: (phone, code) =>
      readResponse(
        createApiClient(services).POST('/auth/verify', {body: {phone, code}}),
      ),
    async enterAccount({
      token,
      staff,
      agentCode,
      memberships,
      deactivatedMemberships,
    }) {
      for (const membership of deactivatedMemberships) {
        if (membership.token) {
          // If this fails, the token expires by itself.
          createApiClient(services, {token: membership.token})
            .POST('/auth/sign-out')
            .catch(() => undefined);
        }
      }
      if (!staff || !agentCode) {
        return {
          token,
          memberships,
          isDeactivated: deactivatedMemberships.length > 0,
        };
      }
      await completeSignIn(token, {staff, agentCode});
      return null;
    },
    async chooseMembership(token, {staffId, businessId}) {
      const api = createApiClient(services, {token});
      await completeSignIn(
        token,
        await readResponse(
          api.POST('/auth/membership', {body: {staffId, businessId}}),
        ),
      );
    },
    deleteUnboundAccount: token =>
      requestAccountDeletion(createApiClient(services, {token})),
    async createBusiness(token, body) {
      const api = createApiClient(services, {token});
      await completeSignIn(
        token,
        await readResponse(api.POST('/businesses', {body})),
      );
    },
  };
};
