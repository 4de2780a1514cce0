/**
 * What each kind of outsider gets for a request that its owner may make.
 * `SERVED` is a success about the caller's own data or the public catalogue.
 */
export const SERVED = 'served';

function definePolicy(otherBuyer, otherSeller, unverifiedSeller) {
  return { anonymous: 401, removedUser: 401, deletedUser: 401, otherBuyer, otherSeller, unverifiedSeller };
}

/** The request carries its own credential, or needs none. */
export const PUBLIC = null;
export const ANY_USER = definePolicy(SERVED, SERVED, SERVED);
export const ANY_BUYER = definePolicy(SERVED, 403, 403);
export const ANY_SELLER = definePolicy(403, SERVED, 403);
export const OWNING_BUYER = definePolicy(404, 403, 403);
export const OWNING_SELLER = definePolicy(403, 404, 403);
export const OWNER = definePolicy(404, 404, 404);
/** The operation applies to the caller's own account, whose state refuses it. */
export const SIGN_UP_STEP = definePolicy(409, 409, 409);
