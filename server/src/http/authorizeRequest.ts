import type {Request} from 'express';
import {
  type AppContext,
  createRequestContext,
  type RequestContext,
  type StaffContext,
} from '../context';
import {ApiError} from '../errors';
import {findTokenOwner} from '../modules/auth/tokens';
import {
  assertActive,
  assertManager,
  assertOwner,
} from '../modules/staff/permissions';
import type {Access} from './defineRoute';

export function isStaffContext(
  context: RequestContext,
): context is StaffContext {
  return 'staff' in context;
}

/** A phone that writes under an old epoch must first resend its journal, to keep its records in order. */
function assertCurrentEpoch({serverEpoch}: AppContext, request: Request): void {
  const requestEpoch = request.get('Server-Epoch');
  if (requestEpoch && requestEpoch !== serverEpoch) {
    throw new ApiError(
      'server_restored',
      `Server-Epoch is now ${serverEpoch}.`,
      {serverEpoch},
    );
  }
}

/** Returns the context that `access` promises to a handler, or throws. */
export function authorizeRequest(
  appContext: AppContext,
  access: Access,
  request: Request,
): RequestContext {
  const context = createRequestContext(appContext);
  if (access === 'public') {
    return context;
  }
  const bearerToken = request
    .get('Authorization')
    ?.match(/^Bearer (\S+)$/i)?.[1];
  const tokenOwner = bearerToken && findTokenOwner(context, bearerToken);
  if (!tokenOwner) {
    throw new ApiError(
      'invalid_token',
      'The bearer token is missing, unknown or expired.',
    );
  }
  const {token, staff, business} = tokenOwner;
  if (staff && access !== 'field' && access !== 'token') {
    assertActive(staff);
  }
  if (access === 'account' || access === 'token') {
    return Object.assign(context, {token});
  }
  if (!staff || !business) {
    throw new ApiError(
      'forbidden',
      'The token is not bound to a staff member.',
    );
  }
  assertCurrentEpoch(context, request);
  if (access === 'manager') {
    assertManager(staff);
  }
  if (access === 'owner') {
    assertOwner(staff);
  }
  return Object.assign(context, {token, staff, business});
}
