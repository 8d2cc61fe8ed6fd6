import {randomUUID} from 'node:crypto';
import {
  addDays,
  getSubscriptionStatus,
  suggestReceiptPrefix,
} from '@dinavaravu/domain';
import {and, eq} from 'drizzle-orm';
import type {AccountContext, StaffContext} from '../../context';
import {pickChanges} from '../../db/changes';
import {staffRepository} from '../../db/repositories';
import {
  authUsers,
  businesses,
  type BusinessRow,
  loanAccounts,
} from '../../db/schema';
import {type BusinessContext, createStamp} from '../../db/transaction';
import {recordAuditEvent} from '../audit/service';
import type {Binding} from '../auth/schemas';
import {bindToken} from '../auth/tokens';
import {isRunningLoan} from '../loanAccounts/queries';
import type {Business, BusinessInput, BusinessPatch} from './schemas';

export function describeBusiness(
  business: BusinessRow,
  today: string,
): Business {
  return {
    ...business,
    subscriptionStatus: getSubscriptionStatus(business, today),
  };
}

/** Changes the business row and stamps it, so that each phone pulls it. */
export function updateBusiness(
  context: BusinessContext,
  changes: Partial<BusinessRow>,
): BusinessRow {
  return context.db
    .update(businesses)
    .set({...changes, settingsSequence: createStamp(context).changeSequence})
    .where(eq(businesses.id, context.business.id))
    .returning()
    .get();
}

type CreatedBusiness = Binding & {business: Business};

/** Recognizes the retry of a request whose response was lost: the token owns a business of that name. */
function findCreatedBusiness(
  context: AccountContext,
  name: string,
): CreatedBusiness | undefined {
  const {businessId, staffId, agentCode} = context.token;
  if (!businessId || !staffId || !agentCode) {
    return undefined;
  }
  const business = context.db
    .select()
    .from(businesses)
    .where(eq(businesses.id, businessId))
    .get();
  if (business?.name !== name) {
    return undefined;
  }
  const staff = staffRepository.getById({...context, business}, staffId);
  return staff.role === 'owner'
    ? {business: describeBusiness(business, context.today), staff, agentCode}
    : undefined;
}

export function createBusiness(
  context: AccountContext,
  input: BusinessInput,
): CreatedBusiness {
  const createdBusiness = findCreatedBusiness(context, input.name);
  if (createdBusiness) {
    return createdBusiness;
  }
  const {db, token, now, today, config} = context;
  const business = db
    .insert(businesses)
    .values({
      id: randomUUID(),
      name: input.name,
      defaultLang: input.defaultLang,
      receiptPrefix: input.receiptPrefix ?? suggestReceiptPrefix(input.name),
      subscriptionStatus: 'trial',
      subscriptionEndDate: addDays(today, config.trialDays - 1),
      createdAt: now,
    })
    .returning()
    .get();
  const user = db
    .select()
    .from(authUsers)
    .where(eq(authUsers.id, token.authUserId))
    .get();
  const staff = staffRepository.insertRow(
    {...context, business},
    {
      id: randomUUID(),
      authUserId: token.authUserId,
      phone: user?.phone,
      name: input.ownerName ?? input.name,
      role: 'owner',
      active: true,
      lang: input.defaultLang,
    },
  );
  recordAuditEvent(
    {...context, business, staff},
    {
      entityType: 'business',
      entityId: business.id,
      action: 'create',
      after: business,
    },
  );
  return {
    business: describeBusiness(business, today),
    staff,
    agentCode: bindToken(context, staff),
  };
}

export function patchBusiness(
  context: StaffContext,
  patch: BusinessPatch,
): Business {
  const {isAppliedToRunningLoans, ...values} = patch;
  const changes = pickChanges(context.business, values);
  if (Object.keys(changes).length === 0 && !isAppliedToRunningLoans) {
    return describeBusiness(context.business, context.today);
  }
  const business = updateBusiness(context, changes);
  if (isAppliedToRunningLoans) {
    context.db
      .update(loanAccounts)
      .set({closedWeekdays: business.closedWeekdays, ...createStamp(context)})
      .where(and(eq(loanAccounts.businessId, business.id), isRunningLoan))
      .run();
  }
  recordAuditEvent(context, {
    entityType: 'business',
    entityId: business.id,
    action: 'update',
    before: context.business,
    after: {...business, isAppliedToRunningLoans},
  });
  return describeBusiness(business, context.today);
}
