import type { z } from 'zod';
import { accountContracts } from './accounts';
import { cameraContracts } from './camera';
import { episodeContracts } from './episodes';
import { mapContracts } from './maps';
import { placeContracts } from './places';
import { questionContracts } from './questions';
import { reportContracts } from './reports';
import { routeContracts } from './routes';
import { savedPlaceContracts } from './savedPlaces';
import { walkContracts } from './walks';

export const FUNCTIONS_REGION = 'europe-west1';

export const callableContracts = {
  ...accountContracts,
  ...cameraContracts,
  ...episodeContracts,
  ...mapContracts,
  ...placeContracts,
  ...questionContracts,
  ...reportContracts,
  ...routeContracts,
  ...savedPlaceContracts,
  ...walkContracts,
};

type Contracts = typeof callableContracts;
export type CallableName = keyof Contracts;

/** What a client sends. */
export type ApiRequest<Name extends CallableName> = z.input<
  Contracts[Name]['request']
>;
/** What a handler receives after validation and normalization. */
export type ParsedRequest<Name extends CallableName> = z.output<
  Contracts[Name]['request']
>;
export type ApiResponse<Name extends CallableName> = z.output<
  Contracts[Name]['response']
>;

export interface ApiClient {
  /** Rejects with an `ApiError`. */
  callFunction<Name extends CallableName>(
    name: Name,
    request: ApiRequest<Name>,
  ): Promise<ApiResponse<Name>>;
}
