import type {z} from 'zod';
import type {StaffContext} from '../context';
import {defineRoute, type Route} from './defineRoute';
import {idParamsSchema} from './fields';

type Resource<Input extends z.ZodObject, Patch extends z.ZodObject, Output> = {
  path: string;
  /** Completes a summary such as "Read …". */
  description: string;
  inputSchema: Input;
  patchSchema: Patch;
  responseSchema: z.ZodType<Output, Output>;
  readResource(context: StaffContext, id: string): Output;
  putResource(
    context: StaffContext,
    id: string,
    input: z.output<Input>,
  ): Output;
  patchResource(
    context: StaffContext,
    id: string,
    patch: z.output<Patch>,
  ): Output;
  deleteResource(context: StaffContext, id: string): Output;
};

/** Declares the four routes of a resource that all staff read and that managers change. */
export function defineResourceRoutes<
  Input extends z.ZodObject,
  Patch extends z.ZodObject,
  Output,
>(resource: Resource<Input, Patch, Output>): Route[] {
  const response: z.ZodType = resource.responseSchema;
  const route = {path: resource.path, params: idParamsSchema, response};
  const command = {...route, access: 'manager', isCommand: true} as const;
  return [
    defineRoute({
      ...route,
      method: 'get',
      summary: `Read ${resource.description}`,
      access: 'staff',
      handleRequest: ({context, params}) =>
        resource.readResource(context, params.id),
    }),
    defineRoute({
      ...command,
      method: 'put',
      summary: `Create ${resource.description}`,
      body: resource.inputSchema,
      handleRequest: ({context, params, body}) =>
        resource.putResource(context, params.id, body),
    }),
    defineRoute({
      ...command,
      method: 'patch',
      summary: `Edit ${resource.description}`,
      body: resource.patchSchema,
      handleRequest: ({context, params, body}) =>
        resource.patchResource(context, params.id, body),
    }),
    defineRoute({
      ...command,
      method: 'delete',
      summary: `Soft-delete ${resource.description}`,
      handleRequest: ({context, params}) =>
        resource.deleteResource(context, params.id),
    }),
  ];
}
