import {AppError} from './errors';
import type {Schemas} from './types';

type ApiResult<Data> = {
  data?: Data;
  error?: Schemas['ErrorResponse'];
  response: Response;
};

/**
 * Returns the data of an `ApiClient` call or throws an `AppError`. A response that is not our JSON,
 * such as the page of a captive portal, is a `network_error`.
 */
export async function readResponse<Data>(
  request: Promise<ApiResult<Data>>,
): Promise<Data> {
  const {
    data,
    error: errorBody,
    response,
  } = await request.catch((cause: unknown) => {
    throw new AppError('network_error', `The request failed: ${String(cause)}`);
  });
  if (data) {
    return data;
  }
  const error = errorBody?.error;
  if (typeof error?.code !== 'string') {
    throw new AppError(
      'network_error',
      `Status ${response.status} came without an API body.`,
    );
  }
  const {code, message, ...details} = error;
  throw new AppError(code, message, {...details, status: response.status});
}
