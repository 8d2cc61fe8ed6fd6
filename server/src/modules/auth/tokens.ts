import {createHash, randomBytes} from 'node:crypto';
import {formatAgentCode} from '@dinavaravu/domain';
import {and, eq, sql} from 'drizzle-orm';
import type {AccountContext, RequestContext} from '../../context';
import {
  businesses,
  type BusinessRow,
  staff,
  type StaffRow,
  type TokenRow,
  tokens,
} from '../../db/schema';
import {matchPlaceholders, prepareOnce} from '../../db/statements';

const DEACTIVATED_TOKEN_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000;

type TokenOwner = {
  token: TokenRow;
  staff: StaffRow | null;
  business: BusinessRow | null;
};

const getTokenQuery = prepareOnce(db =>
  db
    .select({token: tokens, staff, business: businesses})
    .from(tokens)
    .leftJoin(
      staff,
      and(
        eq(staff.businessId, tokens.businessId),
        eq(staff.id, tokens.staffId),
      ),
    )
    .leftJoin(businesses, eq(businesses.id, tokens.businessId))
    .where(matchPlaceholders(tokens.tokenHash))
    .prepare(),
);

function hashToken(bearerToken: string): string {
  return createHash('sha256').update(bearerToken).digest('hex');
}

/** A deactivated staff member's phone has 30 days to push its outbox. */
export function haveTokensExpired(
  {now}: RequestContext,
  {deactivatedAt}: StaffRow,
): boolean {
  return (
    deactivatedAt !== null &&
    Date.parse(now) - Date.parse(deactivatedAt) > DEACTIVATED_TOKEN_LIFETIME_MS
  );
}

export function findTokenOwner(
  context: RequestContext,
  bearerToken: string,
): TokenOwner | undefined {
  const owner = getTokenQuery(context.db).get({
    tokenHash: hashToken(bearerToken),
  });
  return owner?.staff && haveTokensExpired(context, owner.staff)
    ? undefined
    : owner;
}

export function issueToken(
  {db, now}: RequestContext,
  authUserId: string,
  membership?: {businessId: string; staffId: string},
): {bearerToken: string; token: TokenRow} {
  const bearerToken = randomBytes(24).toString('base64url');
  const token = db
    .insert(tokens)
    .values({
      ...membership,
      tokenHash: hashToken(bearerToken),
      authUserId,
      createdAt: now,
    })
    .returning()
    .get();
  return {bearerToken, token};
}

/** Binds the token to `member` and returns a new agent code, under which that phone numbers its receipts. */
export function bindToken(
  {db, token}: AccountContext,
  member: StaffRow,
): string {
  const {receiptSeq} = db
    .update(businesses)
    .set({receiptSeq: sql`${businesses.receiptSeq} + 1`})
    .where(eq(businesses.id, member.businessId))
    .returning()
    .get();
  const agentCode = formatAgentCode(receiptSeq);
  db.update(tokens)
    .set({businessId: member.businessId, staffId: member.id, agentCode})
    .where(eq(tokens.tokenHash, token.tokenHash))
    .run();
  return agentCode;
}

export function revokeToken({db, token}: AccountContext): void {
  db.delete(tokens).where(eq(tokens.tokenHash, token.tokenHash)).run();
}

export function revokeStaffTokens(
  {db}: RequestContext,
  member: StaffRow,
): void {
  db.delete(tokens)
    .where(
      and(
        eq(tokens.businessId, member.businessId),
        eq(tokens.staffId, member.id),
      ),
    )
    .run();
}
