import { z } from 'zod';

const apiErrorCodeSchema = z.enum([
  // Produced by the client.
  'offline',
  'timeout',
  // Produced by the server.
  'unauthenticated',
  'accountDeleted',
  'permissionDenied',
  'invalidRequest',
  'notFound',
  'conflict',
  'limitExceeded',
  'rateLimited',
  'sourcesUnavailable',
  'wrongCode',
  'expiredCode',
  'tooManyAttempts',
  'mailFailed',
  'tooFewPlaces',
  'invalidPhoto',
  'photoTooLarge',
  'internal',
]);
export type ApiErrorCode = z.infer<typeof apiErrorCodeSchema>;

/** A failed call. The app translates `code`; `message` is for developers. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'ApiError';
    this.code = code;
  }
}

export function getErrorCode(error: unknown): ApiErrorCode {
  return error instanceof ApiError ? error.code : 'internal';
}

const serverErrorSchema = z.object({
  details: z.object({ code: apiErrorCodeSchema }),
});

/** An error without our code means that the request never reached a handler. */
export function throwApiError(error: Error & { code?: string }): never {
  const code = serverErrorSchema.safeParse(error).data?.details.code;
  // The Functions SDK refuses an invalid ID token before our handler runs.
  const fallbackCode =
    error.code === 'functions/unauthenticated' ? 'unauthenticated' : 'offline';
  throw new ApiError(code ?? fallbackCode, error.message, { cause: error });
}
