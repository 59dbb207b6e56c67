import { computeHash } from '../core/hashes';

/**
 * Selects one of several wordings, so that a walk does not repeat itself. Equal
 * seeds give equal results, and consecutive offsets give different ones.
 */
export function selectVariant<Variant>(
  variants: readonly Variant[],
  seed: string,
  offset = 0,
): Variant {
  const hash = parseInt(computeHash(seed).slice(0, 8), 16);
  return variants[(hash + offset) % variants.length];
}
