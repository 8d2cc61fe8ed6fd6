import {formatPaise, sumBy} from '@dinavaravu/domain';
import type {TFunction} from 'i18next';
import type {LinePlan} from '../../../features/assignments/plan';
import type {Workload} from '../../../features/assignments/selectors';

/** Returns a label such as `64 customers · ₹18,400.00 due`. */
export function describeWorkload(
  t: TFunction,
  linePlans: LinePlan[],
  workloadsByLineId: Map<string, Workload>,
): string {
  if (linePlans.length === 0) {
    return t('assign.noLines');
  }
  const workloads = linePlans.flatMap(
    ({line}) => workloadsByLineId.get(line.id) ?? [],
  );
  return t('assign.workload', {
    count: sumBy(workloads, workload => workload.customerCount),
    amount: formatPaise(sumBy(workloads, workload => workload.dueAmount)),
  });
}
