import {
  applyFailedItems,
  calculateDayTotals,
  type DayTotals,
  excludeVoided,
  getLoanVisitStatus,
  groupBy,
} from '@dinavaravu/domain';
import type {DaySessionRow} from '../../db/schema';
import type {BusinessContext} from '../../db/transaction';
import {listCountedFailedItems, loadDayClose} from '../daySessions/dayClose';
import {describeCurrentClose} from './currentClose';
import type {CollectionFigures} from './schemas';
import {listVisitEntries, type VisitEntry} from './sessionQueries';

export type FigureChanges = Partial<CollectionFigures>;

type SessionFigures = {
  total: FigureChanges;
  /** The key null holds the entries that failed to sync, whose line the server does not know. */
  byLineId: Map<string | null, FigureChanges>;
};

function describeTotals({
  cashCollected,
  expectedUpi,
  expenseTotal,
  cashIn,
  cashOut,
}: DayTotals): FigureChanges {
  return {
    collectedAmount: cashCollected + expectedUpi,
    cashCollected,
    upiCollected: expectedUpi,
    expenseTotal,
    cashIn,
    cashOut,
  };
}

/** A customer is one visit a day, whatever the number of their loans and entries. */
function countVisits(entries: VisitEntry[]): FigureChanges {
  const statuses = [
    ...groupBy(excludeVoided(entries), entry => entry.customerId).values(),
  ].map(customerEntries =>
    getLoanVisitStatus(
      customerEntries.map(({entryKind}) => ({kind: entryKind})),
    ),
  );
  return {
    visitedCount: statuses.length,
    skippedCount: statuses.filter(status => status === 'skipped').length,
  };
}

/** Totals a session as its close does, with the changes after approval. */
export function calculateSessionFigures(
  context: BusinessContext,
  session: DaySessionRow,
): SessionFigures {
  const dayClose = loadDayClose(context, session);
  const storedEntries = listVisitEntries(context, session.id);
  const close = describeCurrentClose(context, dayClose, storedEntries);
  const variance = close.variance ?? 0;
  const storedEntriesById = new Map(
    storedEntries.map(entry => [entry.id, entry]),
  );
  const noCashRecords = {expenses: [], cashMovements: []};
  const {entries} = applyFailedItems(
    {entries: storedEntries, ...noCashRecords},
    listCountedFailedItems(dayClose),
  );
  const countStoredVisits = (countedEntries: typeof entries): FigureChanges =>
    countVisits(
      countedEntries.flatMap(({id}) => storedEntriesById.get(id) ?? []),
    );
  const entriesByLineId = groupBy(
    entries,
    ({id}) => storedEntriesById.get(id)?.lineId ?? null,
  );

  return {
    total: {
      ...describeTotals(close),
      ...countStoredVisits(entries),
      shortAmount: Math.max(-variance, 0),
      excessAmount: Math.max(variance, 0),
    },
    byLineId: new Map(
      [...entriesByLineId].map(([lineId, lineEntries]) => [
        lineId,
        {
          ...describeTotals(
            calculateDayTotals(0, {entries: lineEntries, ...noCashRecords}),
          ),
          ...countStoredVisits(lineEntries),
        },
      ]),
    ),
  };
}
