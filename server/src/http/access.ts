import type { MiddlewareHandler } from 'hono';
import type { Buyer, Member, Seller, SignedInUser } from '../actors';
import { AppError } from '../errors';
import { authenticate } from '../modules/auth/authenticate';
import type { ApiEnv } from './api';

/** Spread into a route definition. The handler then reads the caller from `c.var.actor`. */
interface Access<Actor> {
  security: { accessToken: string[] }[];
  middleware: [MiddlewareHandler<ApiEnv & { Variables: { actor: Actor } }>];
}

function defineAccess<Actor>(authorize: (user: SignedInUser) => Actor): Access<Actor> {
  return {
    security: [{ accessToken: [] }],
    middleware: [
      async (c, next) => {
        const accessToken = c.req.header('authorization')?.replace(/^Bearer /i, '') ?? '';
        c.set('actor', authorize(await authenticate(c.var.context, accessToken)));
        await next();
      },
    ],
  };
}

function requireMember({ membership }: SignedInUser): Member {
  if (!membership) throw new AppError(403, 'forbidden', 'This operation requires a company');
  return membership;
}

function requireBuyer(user: SignedInUser): Buyer {
  const member = requireMember(user);
  if (member.role !== 'buyer') throw new AppError(403, 'forbidden', 'This operation requires the buyer role');
  return member;
}

function requireVerifiedSeller(user: SignedInUser): Seller {
  const member = requireMember(user);
  if (member.role !== 'seller') throw new AppError(403, 'forbidden', 'This operation requires the seller role');
  if (member.verification !== 'verified') {
    throw new AppError(403, 'seller_not_verified', `The seller's verification is ${member.verification}`);
  }
  return member;
}

/** Any signed-in user, with or without a company. */
export const USER_ACCESS = defineAccess((user) => user);
/** A member of any company, including a seller that is not verified. */
export const MEMBER_ACCESS = defineAccess(requireMember);
export const BUYER_ACCESS = defineAccess(requireBuyer);
export const SELLER_ACCESS = defineAccess(requireVerifiedSeller);
