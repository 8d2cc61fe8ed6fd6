import {and, eq} from 'drizzle-orm';
import type {AccountContext, RequestContext} from '../../context';
import {businesses, staff, type StaffRow} from '../../db/schema';
import {runInTransaction} from '../../db/transaction';
import {ApiError} from '../../errors';
import {consumeSignInCode} from './codes';
import type {Binding, SignIn} from './schemas';
import {bindToken, haveTokensExpired, issueToken} from './tokens';
import {ensureAuthUser} from './users';

function listMemberships(
  {db}: RequestContext,
  authUserId: string,
): {member: StaffRow; businessName: string}[] {
  return db
    .select({member: staff, businessName: businesses.name})
    .from(staff)
    .innerJoin(businesses, eq(businesses.id, staff.businessId))
    .where(and(eq(staff.authUserId, authUserId), eq(staff.active, true)))
    .orderBy(businesses.name)
    .all();
}

/** A phone that was signed out with unsent records needs a new token to push them. */
function issueDeactivatedTokens(
  context: RequestContext,
  authUserId: string,
): SignIn['deactivatedMemberships'] {
  return context.db
    .select()
    .from(staff)
    .where(and(eq(staff.authUserId, authUserId), eq(staff.active, false)))
    .all()
    .map(member => {
      const membership = {businessId: member.businessId, staffId: member.id};
      const token = haveTokensExpired(context, member)
        ? null
        : issueToken(context, authUserId, membership).bearerToken;
      return {...membership, token, serverEpoch: context.serverEpoch};
    });
}

export function signIn(
  context: RequestContext,
  phone: string,
  code: string,
): SignIn {
  consumeSignInCode(context, phone, code);
  return runInTransaction(context.db, () => {
    const {bearerToken, token} = issueToken(
      context,
      ensureAuthUser(context, phone),
    );
    const memberships = listMemberships(context, token.authUserId);
    const onlyMember =
      memberships.length === 1 ? memberships[0]?.member : undefined;
    return {
      token: bearerToken,
      staff: onlyMember ?? null,
      agentCode: onlyMember ? bindToken({...context, token}, onlyMember) : null,
      memberships: memberships.map(({member, businessName}) => ({
        staffId: member.id,
        businessId: member.businessId,
        businessName,
        role: member.role,
      })),
      deactivatedMemberships: issueDeactivatedTokens(context, token.authUserId),
    };
  });
}

/** Clients choose staff ids, so `businessId` tells apart two memberships that have the same one. */
export function chooseMembership(
  context: AccountContext,
  staffId: string,
  businessId?: string,
): Binding {
  const chosenMember = listMemberships(context, context.token.authUserId)
    .map(({member}) => member)
    .find(
      member =>
        member.id === staffId &&
        (!businessId || member.businessId === businessId),
    );
  if (!chosenMember) {
    throw new ApiError(
      'unknown_staff',
      `staffId ${staffId} is not a membership of this user.`,
    );
  }
  return {
    staff: chosenMember,
    agentCode: runInTransaction(context.db, () =>
      bindToken(context, chosenMember),
    ),
  };
}
