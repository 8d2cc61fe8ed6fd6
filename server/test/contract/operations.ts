import {readFileSync} from 'node:fs';

const document = JSON.parse(
  readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'),
);

/** Every operation of openapi.json. `name` has the form `PUT /lines/{id}`. */
export const OPERATIONS = Object.entries(document.paths).flatMap(
  ([path, operations]) =>
    Object.entries(operations).map(
      ([method, {parameters = [], requestBody}]) => ({
        name: `${method.toUpperCase()} ${path}`,
        method,
        path,
        parameters,
        jsonSchema: requestBody?.content['application/json']?.schema,
        formSchema: requestBody?.content['multipart/form-data']?.schema,
      }),
    ),
);

/** Follows `$ref`, and splits unions, so that each returned schema has at most one `type`. */
export function listAlternatives(schema) {
  if (schema.$ref) {
    return listAlternatives(
      document.components.schemas[schema.$ref.split('/').at(-1)],
    );
  }
  if (schema.allOf) {
    throw new Error('The test generators do not support allOf.');
  }
  const members = schema.anyOf ?? schema.oneOf;
  return members
    ? members.flatMap(listAlternatives)
    : [schema.type].flat().map(type => ({...schema, type}));
}
