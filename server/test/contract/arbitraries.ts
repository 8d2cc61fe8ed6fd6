import fc from 'fast-check';
import {TODAY} from '../support/testServer';
import {listAlternatives} from './operations';

const VALUES_BY_TYPE = {
  null: [null],
  boolean: [true],
  integer: [7],
  number: [0.5],
  string: ['7'],
  array: [[], [{}]],
  object: [{}, {toString: null}],
};
const DATES = [
  TODAY,
  TODAY,
  '2000-01-01',
  '2099-12-31',
  '0000-01-01',
  '9999-12-31',
];
const TEXTS = [' ', 'செல்வி', "'; --", '%_\\', '\u0000', '\ud800', '__proto__'];

function createStringArbitrary(schema, knownIds) {
  const {format, pattern, minLength, maxLength} = schema;
  if (knownIds) {
    return fc.constantFrom(...knownIds);
  }
  switch (format) {
    case 'uuid':
      return fc.uuid();
    case 'date':
      return fc.constantFrom(...DATES);
    case 'date-time':
      return fc.constantFrom(...DATES).map(date => `${date}T23:59:59-23:00`);
    default:
      return pattern
        ? fc.stringMatching(new RegExp(pattern))
        : fc.oneof(
            fc.constantFrom(...TEXTS),
            fc.string({minLength, maxLength, unit: 'binary'}),
          );
  }
}

/** Generates values of the shape of `schema`. A property named in `idsByName` takes one of those ids. */
export function createValueArbitrary(schema, idsByName, name) {
  const createAlternative = alternative => {
    const {type, items, properties = {}, required = []} = alternative;
    const range = {min: alternative.minimum, max: alternative.maximum};
    if (alternative.enum) {
      return fc.constantFrom(...alternative.enum);
    }
    switch (type) {
      case 'string':
        return createStringArbitrary(alternative, idsByName[name]);
      case 'integer':
        return fc.integer(range);
      case 'number':
        return fc.double({...range, noNaN: true, noDefaultInfinity: true});
      case 'boolean':
        return fc.boolean();
      case 'array':
        return fc.array(createValueArbitrary(items, idsByName, name), {
          minLength: alternative.minItems,
          size: 'xsmall',
        });
      case 'object':
        return fc.record(
          Object.fromEntries(
            Object.entries(properties).map(([key, property]) => [
              key,
              createValueArbitrary(property, idsByName, key),
            ]),
          ),
          {requiredKeys: required, noNullPrototype: true},
        );
      default:
        return fc.constant(null);
    }
  };
  return fc.oneof(...listAlternatives(schema).map(createAlternative));
}

function listWronglyTypedValues(alternatives) {
  const types = alternatives.flatMap(({type}) =>
    type === 'number' ? [type, 'integer'] : type,
  );
  return Object.entries(VALUES_BY_TYPE).flatMap(([type, values]) =>
    types.includes(type) ? [] : values,
  );
}

function listOutOfRangeValues(schema) {
  const violationsByKeyword = {
    enum: () => '!',
    format: () => '!',
    pattern: () => '!',
    minimum: limit => limit - 1,
    maximum: limit => limit + 1,
    minLength: limit => 'x'.repeat(limit - 1),
    maxLength: limit => 'x'.repeat(limit + 1),
  };
  return Object.entries(violationsByKeyword)
    .filter(([keyword]) => keyword in schema)
    .map(([keyword, createValue]) => createValue(schema[keyword]));
}

/** Lists one arbitrary for each constraint of `schema`. Its values break that constraint. */
export function listInvalidArbitraries(schema, idsByName) {
  const alternatives = listAlternatives(schema);
  const arbitraries = [
    fc.constantFrom(...listWronglyTypedValues(alternatives)),
  ];
  const [alternative, ...others] = alternatives.filter(
    ({type}) => type !== 'null',
  );
  // A value that breaks one member of a union may satisfy another.
  if (others.length > 0) {
    return arbitraries;
  }
  const {items, maxItems, properties = {}, required = []} = alternative;
  arbitraries.push(
    ...listOutOfRangeValues(alternative).map(value => fc.constant(value)),
  );
  if (items) {
    arbitraries.push(
      ...listInvalidArbitraries(items, idsByName).map(item => fc.tuple(item)),
    );
  }
  if (maxItems) {
    arbitraries.push(
      createValueArbitrary(items, idsByName).map(item =>
        Array(maxItems + 1).fill(item),
      ),
    );
  }
  const validArbitrary = createValueArbitrary(alternative, idsByName);
  for (const [key, property] of Object.entries(properties)) {
    const omissions = required.includes(key) ? [fc.constant(undefined)] : [];
    for (const invalidArbitrary of [
      ...omissions,
      ...listInvalidArbitraries(property, idsByName),
    ]) {
      arbitraries.push(
        fc
          .tuple(validArbitrary, invalidArbitrary)
          .map(([object, value]) => ({...object, [key]: value})),
      );
    }
  }
  return arbitraries;
}
