import {
  ApiError,
  callableContracts,
  FUNCTIONS_REGION,
  type ApiResponse,
  type CallableName,
  type ParsedRequest,
} from '@hereabouts/contracts';
import type { Response } from 'express';
import {
  onCall,
  onRequest,
  type CallableRequest,
  type HttpsFunction,
  type HttpsOptions,
  type Request,
} from 'firebase-functions/https';
import {
  onSchedule,
  type ScheduleFunction,
} from 'firebase-functions/scheduler';
import { z } from 'zod';
import { authorizeCaller, type Role } from './authorization';
import type { Dependencies } from './dependencies';
import { convertToHttpsError } from './httpErrors';
import {
  createInstanceRateLimiter,
  enforceRateLimit,
  type RateLimit,
} from './rateLimit';

/** Lazy, because secrets are readable only while a function runs. */
export type DependencyProvider = () => Dependencies;
export type Endpoint<Result = HttpsFunction> = (
  getDependencies: DependencyProvider,
) => Result;

type RuntimeOptions = Pick<
  HttpsOptions,
  'concurrency' | 'cors' | 'memory' | 'timeoutSeconds'
>;

const DEFAULT_OPTIONS = { region: FUNCTIONS_REGION, memory: '512MiB' } as const;

interface CallableOptions extends RuntimeOptions {
  /** Per user. */
  rateLimit: RateLimit;
  role?: Role;
}

interface HttpOptions extends RuntimeOptions {
  /** Per client IP address and instance. Many phones can share an address. */
  rateLimit: RateLimit;
}

type Handler<Name extends CallableName, Caller> = (
  dependencies: Dependencies,
  request: ParsedRequest<Name>,
  caller: Caller,
) => Promise<ApiResponse<Name>>;

/** Throws `invalidRequest` with the path of each invalid field. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new ApiError('invalidRequest', z.prettifyError(result.error));
  }
  return result.data;
}

function parseRequest<Name extends CallableName>(
  name: Name,
  data: unknown,
): ParsedRequest<Name> {
  return parseInput<unknown>(
    callableContracts[name].request,
    data,
  ) as ParsedRequest<Name>;
}

function defineRawCallable(
  options: RuntimeOptions,
  handleCall: (
    dependencies: Dependencies,
    call: CallableRequest,
  ) => Promise<unknown>,
): Endpoint {
  return (getDependencies) =>
    onCall({ ...DEFAULT_OPTIONS, ...options }, async (call) => {
      try {
        const response = await handleCall(getDependencies(), call);
        // The callable protocol would encode `undefined` fields as `null`.
        return JSON.parse(JSON.stringify(response));
      } catch (error) {
        throw convertToHttpsError(error);
      }
    });
}

/** A callable for signed-in users. The handler's `caller` is the user id. */
export function defineCallable<Name extends CallableName>(
  name: Name,
  { rateLimit, role = 'walker', ...options }: CallableOptions,
  handleRequest: Handler<Name, string>,
): Endpoint {
  return defineRawCallable(options, async (dependencies, { auth, data }) => {
    const userId = await authorizeCaller(dependencies, auth, role);
    const request = parseRequest(name, data);
    await enforceRateLimit(dependencies, `${name}/${userId}`, rateLimit);
    return handleRequest(dependencies, request, userId);
  });
}

/**
 * A callable that needs no sign-in. The handler's `caller` is the client's IP
 * address, and the handler enforces its own rate limits.
 */
export function definePublicCallable<Name extends CallableName>(
  name: Name,
  handleRequest: Handler<Name, string>,
): Endpoint {
  return defineRawCallable({}, (dependencies, { data, rawRequest }) =>
    handleRequest(
      dependencies,
      parseRequest(name, data),
      getClientIp(rawRequest),
    ),
  );
}

/** Google's front end appends the last entry; the client controls the others. */
export function getClientIp(request: Request): string {
  const forwardedIp = request.get('x-forwarded-for')?.split(',').at(-1);
  return forwardedIp?.trim() ?? request.ip ?? 'unknown';
}

/** A GET endpoint. A thrown `ApiError` becomes a plain-text error response. */
export function defineHttpEndpoint(
  { rateLimit, ...options }: HttpOptions,
  handleRequest: (
    dependencies: Dependencies,
    request: Request,
    response: Response,
  ) => Promise<void>,
): Endpoint {
  return (getDependencies) => {
    const enforceClientLimit = createInstanceRateLimiter(rateLimit);
    return onRequest(
      { ...DEFAULT_OPTIONS, ...options },
      async (request, response) => {
        response.set('X-Content-Type-Options', 'nosniff');
        if (request.method !== 'GET' && request.method !== 'HEAD') {
          response.set('Allow', 'GET, HEAD').sendStatus(405);
          return;
        }
        try {
          enforceClientLimit(getClientIp(request));
          await handleRequest(getDependencies(), request, response);
        } catch (error) {
          const { httpErrorCode, message } = convertToHttpsError(error);
          response.set('Cache-Control', 'no-store');
          response
            .status(httpErrorCode.status)
            .type('text/plain')
            .send(message);
        }
      },
    );
  };
}

export function defineScheduledJob(
  schedule: string,
  runJob: (dependencies: Dependencies) => Promise<void>,
): Endpoint<ScheduleFunction> {
  return (getDependencies) =>
    onSchedule({ ...DEFAULT_OPTIONS, schedule, timeoutSeconds: 540 }, () =>
      runJob(getDependencies()),
    );
}
