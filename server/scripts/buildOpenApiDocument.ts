import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
  type ZodContentObject,
} from '@asteasolutions/zod-to-openapi';
import {z} from 'zod';
import type {Route} from '../src/http/defineRoute';
import {errorResponseSchema} from '../src/http/errorSchema';

const binarySchema = z.string().meta({format: 'binary'});

const DESCRIPTION = [
  'Amounts are integer paise. Dates are business dates in India.',
  'A management command is deduplicated by an optional `Idempotency-Key` header.',
  'A request with an outdated `Server-Epoch` header is refused with `server_restored`.',
].join(' ');

function describeBody({
  body,
  maxUploadBytes,
}: Route): ZodContentObject | undefined {
  if (maxUploadBytes) {
    return {
      'multipart/form-data': {
        schema: z.object({file: binarySchema, ...body?.shape}),
      },
    };
  }
  return body && {'application/json': {schema: body}};
}

function describeResponse({response}: Route): ZodContentObject {
  return Array.isArray(response)
    ? Object.fromEntries(
        response.map(contentType => [contentType, {schema: binarySchema}]),
      )
    : {'application/json': {schema: response}};
}

function describeRoute(route: Route): RouteConfig {
  const {method, path, summary, access, params, query} = route;
  const content = describeBody(route);
  return {
    method,
    path,
    summary,
    description: `Access: ${access}.`,
    security: access === 'public' ? [] : [{bearerToken: []}],
    request: {params, query, body: content && {required: true, content}},
    responses: {
      200: {description: 'Success', content: describeResponse(route)},
      default: {
        description: 'A coded error',
        content: {'application/json': {schema: errorResponseSchema}},
      },
    },
  };
}

export function buildOpenApiDocument(routes: Route[]): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearerToken', {
    type: 'http',
    scheme: 'bearer',
  });
  routes.forEach(route => registry.registerPath(describeRoute(route)));
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: {title: 'Dinavaravu API', version: '1.0.0', description: DESCRIPTION},
  });
}
