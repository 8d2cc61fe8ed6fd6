import {z} from 'zod';
import {ERROR_STATUSES, type ErrorCode} from '../errors';

const errorCodeSchema = z
  .enum(Object.keys(ERROR_STATUSES) as ErrorCode[])
  .meta({id: 'ErrorCode'});

export const errorSchema = z
  .object({
    code: errorCodeSchema,
    message: z.string(),
    retryAfterSeconds: z.int().optional(),
    serverEpoch: z.string().optional(),
    rowNumber: z.int().optional().describe('The faulty row of a file.'),
  })
  .meta({id: 'Error'});

export const errorResponseSchema = z
  .object({error: errorSchema})
  .meta({id: 'ErrorResponse'});
