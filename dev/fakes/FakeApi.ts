import {
  ApiError,
  type ApiClient,
  type ApiRequest,
  type ApiResponse,
  type CallableName,
} from '@hereabouts/contracts';
import type { FakeConnectivity } from './systemFakes';

export type FakeHandlers = {
  [Name in CallableName]?: (
    request: ApiRequest<Name>,
  ) => ApiResponse<Name> | Promise<ApiResponse<Name>>;
};

/** Answers from `handlers`. A call without a handler fails as if offline. */
export class FakeApi implements ApiClient {
  readonly calls: { name: CallableName; request: unknown }[] = [];

  constructor(
    private readonly connectivity: FakeConnectivity,
    public handlers: FakeHandlers = {},
  ) {}

  async callFunction<Name extends CallableName>(
    name: Name,
    request: ApiRequest<Name>,
  ): Promise<ApiResponse<Name>> {
    const handleRequest = this.handlers[name];
    if (!handleRequest || !this.connectivity.state.isOnline) {
      throw new ApiError('offline', `${name} is unreachable`);
    }
    const sentRequest = JSON.parse(JSON.stringify(request));
    this.calls.push({ name, request: sentRequest });
    return handleRequest(sentRequest);
  }

  listRequests(name: CallableName): unknown[] {
    return this.calls
      .filter((call) => call.name === name)
      .map((call) => call.request);
  }
}
