import querystring from 'node:querystring';
import express, {
  type Express,
  type Request,
  type RequestHandler,
  type Response,
} from 'express';
import multer from 'multer';
import type {z} from 'zod';
import type {AppContext} from '../context';
import {runInGroupCommit} from '../db/groupCommit';
import {runInTransaction} from '../db/transaction';
import {ApiError} from '../errors';
import {auditRefusal} from '../modules/audit/service';
import {assertWritable} from '../modules/subscription/service';
import {authorizeRequest, isStaffContext} from './authorizeRequest';
import type {FileResponse, Route, UploadedFile} from './defineRoute';
import {runCommand} from './runCommand';

const MAX_JSON_BYTES = 1024 * 1024;
const MAX_JSON_DEPTH = 16;

/** The audit log serializes a refused body, and deep nesting overflows the stack of `JSON.stringify`. */
function assertShallowBody(value: unknown, depth = 0): void {
  if (depth > MAX_JSON_DEPTH) {
    throw new ApiError(
      'invalid_request',
      `body is nested more than ${MAX_JSON_DEPTH} levels deep.`,
    );
  }
  if (typeof value === 'object' && value !== null) {
    Object.values(value).forEach(child => assertShallowBody(child, depth + 1));
  }
}

function parseInput(schema: z.ZodObject | undefined, input: unknown): unknown {
  const result = schema?.safeParse(input);
  if (result?.error) {
    const causes = result.error.issues
      .slice(0, 10)
      .map(issue => `${issue.path.join('.') || 'body'}: ${issue.message}`);
    throw new ApiError('invalid_request', causes.join('; '));
  }
  return result?.data;
}

function getUploadedFile({file}: Request): UploadedFile {
  if (!file) {
    throw new ApiError(
      'invalid_request',
      'The multipart field "file" is required.',
    );
  }
  // React Native's FormData percent-encodes the name. `unescape` accepts a bare % too.
  return {
    fileName: querystring.unescape(file.originalname),
    content: file.buffer,
  };
}

function runRoute(
  appContext: AppContext,
  route: Route,
  request: Request,
): unknown {
  // No await separates this call from the handler, so it sees current staff and business rows.
  const context = authorizeRequest(appContext, route.access, request);
  const callHandler = (): unknown =>
    route.handleRequest({
      context,
      params: parseInput(route.params, request.params),
      query: parseInput(route.query, request.query),
      body: parseInput(route.body, request.body),
      getFile: () => getUploadedFile(request),
    });

  if (route.isCommand && isStaffContext(context)) {
    const key = request.get('Idempotency-Key');
    const requestKey = key && `${request.method} ${request.path} ${key}`;
    // The key is checked first: a command that ran before a lapse is not reported as refused.
    return runCommand(context, requestKey, () => {
      if (!route.isAllowedWhileReadOnly) {
        assertWritable(context);
      }
      return callHandler();
    });
  }
  if (route.refusalAudit && isStaffContext(context)) {
    assertShallowBody(request.body);
    const event = {
      ...route.refusalAudit,
      entityId: String(request.params.id),
      after: request.body,
    };
    return auditRefusal(context, event, () =>
      runInTransaction(context.db, callHandler),
    );
  }
  return callHandler();
}

function sendFile(response: Response, file: FileResponse): void {
  if (file.fileName) {
    response.attachment(file.fileName);
  }
  response.type(file.contentType).send(file.content);
}

function createUploadParser(
  appContext: AppContext,
  route: Route,
): RequestHandler {
  const limits = {
    fileSize: route.maxUploadBytes,
    files: 1,
    fields: 10,
    fieldSize: 64 * 1024,
  };
  const parseUpload = multer({limits, defParamCharset: 'utf8'}).single('file');
  return (request, response, next) => {
    // An upload is buffered in memory, so an unauthorized one is refused before it is read.
    authorizeRequest(appContext, route.access, request);
    parseUpload(request, response, (error: unknown) => {
      if (
        error instanceof multer.MulterError &&
        error.code === 'LIMIT_FILE_SIZE'
      ) {
        next(
          new ApiError(
            'payload_too_large',
            `file exceeds ${route.maxUploadBytes} bytes.`,
          ),
        );
      } else {
        next(
          error &&
            new ApiError(
              'invalid_request',
              `Invalid multipart body. ${String(error)}`,
            ),
        );
      }
    });
  };
}

export function mountRoute(
  app: Express,
  appContext: AppContext,
  route: Route,
): void {
  const parseBody = route.maxUploadBytes
    ? createUploadParser(appContext, route)
    : express.json({limit: MAX_JSON_BYTES});
  const parsers = route.method === 'get' ? [] : [parseBody];
  const expressPath = route.path.replace(/\{(\w+)\}/g, ':$1');
  const isFieldRecordWrite = route.access === 'field' && route.method === 'put';

  app[route.method](expressPath, ...parsers, async (request, response) => {
    const getResult = (): unknown => runRoute(appContext, route, request);
    const result = await (isFieldRecordWrite
      ? runInGroupCommit(appContext.db, getResult)
      : getResult());
    if (Array.isArray(route.response)) {
      sendFile(response, result as FileResponse);
    } else {
      response.json(route.response.parse(result));
    }
  });
}
