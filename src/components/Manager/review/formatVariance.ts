import {formatPaise} from '@dinavaravu/domain';

/** An excess has a plus sign, so that it is not read as a shortage. */
export function formatVariance(variance: number): string {
  return `${variance > 0 ? '+' : ''}${formatPaise(variance)}`;
}
