// The status that each caller gets for a valid request. `outsider` owns another business.

export const ANYONE = {
  owner: 200,
  head: 200,
  agent: 200,
  deactivatedAgent: 200,
  outsider: 200,
  anonymous: 200,
};
export const TOKEN_HOLDERS = {...ANYONE, anonymous: 401};
export const ACTIVE_STAFF = {...TOKEN_HOLDERS, deactivatedAgent: 401};
export const MANAGERS = {...ACTIVE_STAFF, agent: 403};
export const OWNER = {...MANAGERS, head: 403};
/** Only the agent of the day session, active or not. */
export const FIELD_AGENT = {
  ...TOKEN_HOLDERS,
  owner: 403,
  head: 403,
  outsider: 403,
};

/** For a request that names a record, which is unknown to another business. */
export function hideFromOutsider(statuses) {
  return {...statuses, outsider: 404};
}
