import {addDays, type Role} from '@dinavaravu/domain';
import {
  createRequestContext,
  type AppDependencies,
  type RequestContext,
  type StaffContext,
} from '../../src/context';
import {getServerEpoch} from '../../src/db/serverEpoch';
import {
  bindToken,
  findTokenOwner,
  issueToken,
} from '../../src/modules/auth/tokens';
import {ensureAuthUser} from '../../src/modules/auth/users';
import type {BusinessPatch} from '../../src/modules/businesses/schemas';
import {
  createBusiness,
  patchBusiness,
} from '../../src/modules/businesses/service';
import {putStaff} from '../../src/modules/staff/service';
import {setSubscription} from '../../src/modules/subscription/service';
import {createSyncActivity} from '../../src/modules/sync/syncActivity';
import {TEST_PHONES} from '../testLogins';
import type {Random} from './random';

export type DemoStaff = Record<
  | 'owner'
  | 'head'
  | 'murugan'
  | 'priya'
  | 'anbu'
  | 'karthik'
  | 'reliefAgent'
  | 'formerAgent',
  StaffContext
>;

export function loadStaffContext(
  context: RequestContext,
  bearerToken: string,
): StaffContext {
  const {token, staff, business} = findTokenOwner(context, bearerToken) ?? {};
  if (!token || !staff || !business) {
    throw new Error('bearerToken is not bound to a staff member.');
  }
  return {...context, token, staff, business};
}

/** Creates the business with `settings` and returns a signed-in context for each staff member. */
export function createDemoBusiness(
  dependencies: AppDependencies,
  random: Random,
  settings: BusinessPatch,
): DemoStaff {
  const context = createRequestContext({
    ...dependencies,
    serverEpoch: getServerEpoch(dependencies.db),
    syncActivity: createSyncActivity(dependencies),
  });
  const ownerLogin = issueToken(
    context,
    ensureAuthUser(context, TEST_PHONES.owner),
  );
  createBusiness(
    {...context, token: ownerLogin.token},
    {
      name: 'Sri Lakshmi Finance',
      ownerName: 'Lakshmi Narayanan',
      receiptPrefix: 'SLF',
      defaultLang: 'en',
    },
  );
  patchBusiness(loadStaffContext(context, ownerLogin.bearerToken), settings);
  const owner = loadStaffContext(context, ownerLogin.bearerToken);
  setSubscription(owner, 'active', addDays(context.today, 365));

  function addStaff(
    name: string,
    phone: string,
    role: Role = 'agent',
  ): StaffContext {
    const member = putStaff(owner, random.createUuid(), {name, phone, role});
    const {token, bearerToken} = issueToken(
      context,
      ensureAuthUser(context, phone),
    );
    bindToken({...context, token}, member);
    return loadStaffContext(context, bearerToken);
  }

  return {
    owner,
    head: addStaff('Meenakshi Sundaram', TEST_PHONES.head, 'head'),
    murugan: addStaff('Murugan K', TEST_PHONES.agent),
    priya: addStaff('Priya S', '+919000000004'),
    anbu: addStaff('Anbu R', '+919000000005'),
    karthik: addStaff('கார்த்திக் ராஜா', '+919000000006'),
    reliefAgent: addStaff('Syed Ibrahim', '+919000000007'),
    formerAgent: addStaff('Ravi Kumar P', '+919000000008'),
  };
}
