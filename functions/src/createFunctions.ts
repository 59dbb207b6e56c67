import type { HttpsFunction } from 'firebase-functions/https';
import { accountEndpoints } from './accounts/endpoints';
import { cameraEndpoints } from './camera/endpoints';
import type { Dependencies } from './core/dependencies';
import type { DependencyProvider, Endpoint } from './core/endpoints';
import { episodeEndpoints } from './episodes/endpoints';
import { mapEndpoints } from './maps/endpoints';
import { mediaEndpoints } from './media/endpoints';
import { placeEndpoints } from './places/endpoints';
import { questionEndpoints } from './questions/endpoints';
import { reportEndpoints } from './reports/endpoints';
import { routeEndpoints } from './routes/endpoints';
import { savedPlaceEndpoints } from './savedPlaces/endpoints';
import { shareEndpoints } from './shares/endpoints';
import { walkEndpoints } from './walks/endpoints';

const endpoints: Record<string, Endpoint> = {
  ...accountEndpoints,
  ...cameraEndpoints,
  ...episodeEndpoints,
  ...mapEndpoints,
  ...mediaEndpoints,
  ...placeEndpoints,
  ...questionEndpoints,
  ...reportEndpoints,
  ...routeEndpoints,
  ...savedPlaceEndpoints,
  ...shareEndpoints,
  ...walkEndpoints,
};

/** Calls `createDependencies` once, when the first request arrives. */
export function createFunctions(
  createDependencies: DependencyProvider,
): Record<string, HttpsFunction> {
  let dependencies: Dependencies | undefined;
  const getDependencies = (): Dependencies =>
    (dependencies ??= createDependencies());
  return Object.fromEntries(
    Object.entries(endpoints).map(([name, createFunction]) => [
      name,
      createFunction(getDependencies),
    ]),
  );
}
