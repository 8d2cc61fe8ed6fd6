import {
  formatReceiptNumber,
  getNextReceiptSequence,
  parseReceiptNumber,
} from '@dinavaravu/domain';
import type {RootState} from '../../store/createStore';
import {selectCache} from '../records/cacheSelectors';
import {selectEntries} from '../records/moneyRecordSelectors';

/** Derives the next number from the records, so there is no counter that a crash could leave behind. */
export function getNextReceiptNumber(
  state: RootState,
  agentCode: string,
  daySessionId: string,
): string {
  const {business, lastReceiptSequence} = selectCache(state);
  let lastSequence = lastReceiptSequence;
  let isFirstOfDay = true;
  for (const entry of selectEntries(state)) {
    const receiptNumber = parseReceiptNumber(entry.receiptNo ?? '');
    if (receiptNumber?.agentCode === agentCode) {
      lastSequence = Math.max(lastSequence, receiptNumber.sequence);
      isFirstOfDay &&= entry.daySessionId !== daySessionId;
    }
  }
  return formatReceiptNumber({
    prefix: business.receiptPrefix,
    agentCode,
    sequence: getNextReceiptSequence(lastSequence, isFirstOfDay),
  });
}
