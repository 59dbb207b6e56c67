import { HOUR_MS } from '@hereabouts/contracts';
import type {
  ProviderFault,
  ProviderName,
} from '../../dev/providers/providerFaults';
import type { Backend } from '../../dev/stack/startStack';
import { overrideTimeouts } from './backend';

export const STALL_FAULT: ProviderFault = { delayMs: HOUR_MS };

export const PROVIDER_FAULTS: [description: string, fault: ProviderFault][] = [
  ['answers 500', { status: 500 }],
  ['answers 429', { status: 429 }],
  ['sends malformed data', { isMalformed: true }],
  ['times out', STALL_FAULT],
];

/** Afterwards the providers work again, and the block of a 429 has ended. */
export async function runWithFault<Result>(
  backend: Backend,
  providers: ProviderName[],
  fault: ProviderFault,
  operation: () => Promise<Result>,
) {
  const { config, firestore } = backend.dependencies;
  const { timeoutsMs } = config;
  const mapProviders = <Value>(value: Value) =>
    Object.fromEntries(providers.map((provider) => [provider, value]));
  backend.providerServer.setFaults(mapProviders(fault));
  if (fault === STALL_FAULT) {
    overrideTimeouts(backend, mapProviders(50));
  }
  try {
    return await operation();
  } finally {
    backend.providerServer.setFaults({});
    overrideTimeouts(backend, timeoutsMs);
    await firestore.recursiveDelete(firestore.collection('providerBlocks'));
  }
}
