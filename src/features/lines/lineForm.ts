import {LIMITS} from '@dinavaravu/domain';
import {object, type Schema, string} from 'yup';
import type {Schemas} from '../../api/types';
import {buildSearchText} from '../../utils/search';
import {nameSchema} from '../forms/fieldSchemas';

export const NO_AGENT = 'none';

export type LineValues = {
  name: string;
  area: string;
  /** A staff id or `NO_AGENT`. */
  defaultAgentId: string;
  collectionWeekdays: number[];
};

export function createLineSchema(
  otherLines: readonly Schemas['Line'][],
): Schema {
  const usedNames = otherLines.map(line => buildSearchText([line.name]));
  return object({
    name: nameSchema.test(
      'unique',
      'lines.form.nameInUse',
      name => !usedNames.includes(buildSearchText([name])),
    ),
    area: string().trim().max(LIMITS.nameLength, 'validation.too_long'),
  });
}

export function toLineValues(line: Schemas['Line'] | undefined): LineValues {
  return {
    name: line?.name ?? '',
    area: line?.area ?? '',
    defaultAgentId: line?.defaultAgentId ?? NO_AGENT,
    collectionWeekdays: line?.collectionWeekdays ?? [],
  };
}

export function toLineInput(
  values: LineValues,
  sortOrder: number,
): Schemas['LineInput'] {
  return {
    name: values.name.trim(),
    area: values.area.trim(),
    defaultAgentId:
      values.defaultAgentId === NO_AGENT ? null : values.defaultAgentId,
    collectionWeekdays: values.collectionWeekdays,
    sortOrder,
  };
}
