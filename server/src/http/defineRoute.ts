import type {z} from 'zod';
import type {AccountContext, RequestContext, StaffContext} from '../context';
import type {AuditLogRow} from '../db/schema';

type ContextByAccess = {
  /** No token. */
  public: RequestContext;
  /** Any valid token, also that of a deactivated staff member. */
  token: AccountContext;
  /** A token that is unbound or bound to an active staff member. */
  account: AccountContext;
  /** Any staff member, also a deactivated one. For field records only. */
  field: StaffContext;
  /** Any active staff member. */
  staff: StaffContext;
  /** An active head or owner. */
  manager: StaffContext;
  owner: StaffContext;
};

export type Access = keyof ContextByAccess;

export type UploadedFile = {fileName: string; content: Buffer};

/** `fileName` makes the response an attachment. */
export type FileResponse = {
  contentType: string;
  content: Buffer;
  fileName?: string;
};

type RouteRequest<Context, Params, Query, Body> = {
  context: Context;
  params: Params;
  query: Query;
  body: Body;
  /** Returns the multipart field `file` of a route that has `maxUploadBytes`. */
  getFile(): UploadedFile;
};

type RouteOptions = {
  method: 'get' | 'put' | 'post' | 'patch' | 'delete';
  /** In OpenAPI form: `/lines/{id}`. */
  path: string;
  summary: string;
  /**
   * Marks a management command: refused while the business is read-only, deduplicated by
   * `Idempotency-Key` and run in one transaction. Its handler must be synchronous.
   */
  isCommand?: boolean;
  /** Skips `assertWritable`, which the handler may call itself. */
  isAllowedWhileReadOnly?: boolean;
  /** Marks a field record: run in one transaction and, if refused, written to the audit log as this. */
  refusalAudit?: Pick<AuditLogRow, 'entityType' | 'action'>;
  /** Makes the request multipart, with one `file` beside the fields of `body`. */
  maxUploadBytes?: number;
};

/** A JSON schema, which also strips unlisted fields, or the content types of a file. */
type ResponseDefinition = z.ZodType | string[];

type HandlerResult<Response> = Response extends z.ZodType
  ? z.input<Response>
  : FileResponse;

export type Route = RouteOptions & {
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodObject;
  response: ResponseDefinition;
  handleRequest(
    request: RouteRequest<RequestContext, unknown, unknown, unknown>,
  ): unknown;
};

/** Declares a route once, for Express and for OpenAPI, and types its handler from its schemas. */
export function defineRoute<
  Level extends Access,
  Params extends z.ZodObject,
  Query extends z.ZodObject,
  Body extends z.ZodObject,
  Response extends ResponseDefinition,
>(
  route: RouteOptions & {
    access: Level;
    params?: Params;
    query?: Query;
    body?: Body;
    response: Response;
    handleRequest(
      request: RouteRequest<
        ContextByAccess[Level],
        z.output<Params>,
        z.output<Query>,
        z.output<Body>
      >,
    ): HandlerResult<Response> | Promise<HandlerResult<Response>>;
  },
): Route {
  return route;
}
