import {createHmac, randomInt, timingSafeEqual} from 'node:crypto';
import {addDays, getBusinessDate, getDateStartMs} from '@dinavaravu/domain';
import {eq, lt} from 'drizzle-orm';
import type {RequestContext} from '../../context';
import {authCodes} from '../../db/schema';
import {ApiError} from '../../errors';

const CODE_LIFETIME_MS = 5 * 60 * 1000;
const MAX_ATTEMPT_COUNT = 5;

type CodeRow = typeof authCodes.$inferSelect;

export function generateCode(): string {
  return String(randomInt(1_000_000)).padStart(6, '0');
}

function hashCode(
  {config}: RequestContext,
  phone: string,
  code: string,
): Buffer {
  return createHmac('sha256', config.authSecret)
    .update(`${phone}:${code}`)
    .digest();
}

function findCodeRow({db}: RequestContext, phone: string): CodeRow | undefined {
  return db.select().from(authCodes).where(eq(authCodes.phone, phone)).get();
}

function saveCodeRow({db}: RequestContext, row: CodeRow): void {
  db.insert(authCodes)
    .values(row)
    .onConflictDoUpdate({target: authCodes.phone, set: row})
    .run();
}

function countSendsToday(
  {today}: RequestContext,
  row: CodeRow | undefined,
): number {
  return row && getBusinessDate(Date.parse(row.sentAt)) === today
    ? row.sendCount
    : 0;
}

function getSecondsUntilNextSend(
  context: RequestContext,
  row: CodeRow,
): number {
  const {codeIntervalSeconds, codesPerPhonePerDay} = context.config.rateLimits;
  const nextSendMs =
    countSendsToday(context, row) >= codesPerPhonePerDay
      ? getDateStartMs(addDays(context.today, 1))
      : Date.parse(row.sentAt) + codeIntervalSeconds * 1000;
  return Math.max(0, Math.ceil((nextSendMs - Date.parse(context.now)) / 1000));
}

/** An outage of the relay must not use up the day's sends, nor allow more attempts than they do. */
function cancelUnsentCode(context: RequestContext, phone: string): void {
  const row = findCodeRow(context, phone);
  if (row?.sentAt === context.now && row.attemptCount === 0) {
    saveCodeRow(context, {
      ...row,
      codeHash: null,
      sendCount: row.sendCount - 1,
    });
  }
}

export async function sendSignInCode(
  context: RequestContext,
  phone: string,
): Promise<void> {
  const {db, now, today} = context;
  const previousRow = findCodeRow(context, phone);
  const retryAfterSeconds =
    previousRow && getSecondsUntilNextSend(context, previousRow);
  if (retryAfterSeconds) {
    throw new ApiError(
      'rate_limited',
      `The next code can be sent in ${retryAfterSeconds} s.`,
      {retryAfterSeconds},
    );
  }
  db.delete(authCodes)
    .where(lt(authCodes.sentAt, addDays(today, -2)))
    .run();

  const code = context.generateCode();
  // Saved before sending, so concurrent requests cannot pass the limit together.
  saveCodeRow(context, {
    phone,
    codeHash: hashCode(context, phone, code).toString('hex'),
    sentAt: now,
    attemptCount: 0,
    sendCount: countSendsToday(context, previousRow) + 1,
  });
  try {
    await context.codeSender.sendCode(phone, code);
  } catch (error) {
    cancelUnsentCode(context, phone);
    // An SMTP error message can quote the recipient, so only its code is reported.
    const cause =
      error instanceof Error && 'code' in error ? error.code : 'unknown';
    throw new ApiError(
      'code_not_sent',
      `The mail relay did not accept the message: ${cause}.`,
    );
  }
}

/** Accepts the code once. A wrong attempt is counted, so do not call this inside a transaction. */
export function consumeSignInCode(
  context: RequestContext,
  phone: string,
  code: string,
): void {
  const row = findCodeRow(context, phone);
  const invalidCodeError = new ApiError(
    'invalid_code',
    'code is wrong, used or expired.',
  );
  if (
    !row?.codeHash ||
    Date.parse(context.now) - Date.parse(row.sentAt) > CODE_LIFETIME_MS
  ) {
    throw invalidCodeError;
  }
  if (row.attemptCount >= MAX_ATTEMPT_COUNT) {
    throw new ApiError(
      'too_many_attempts',
      `A code allows ${MAX_ATTEMPT_COUNT} attempts.`,
      {
        retryAfterSeconds: getSecondsUntilNextSend(context, row),
      },
    );
  }
  if (
    !timingSafeEqual(
      hashCode(context, phone, code),
      Buffer.from(row.codeHash, 'hex'),
    )
  ) {
    saveCodeRow(context, {...row, attemptCount: row.attemptCount + 1});
    throw invalidCodeError;
  }
  saveCodeRow(context, {...row, codeHash: null});
}
