/** Returns the next number from `min` to `max`. */
export type RandomSource = (min: number, max: number) => number;

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** The MINSTD generator, so that every run builds the same town. */
export function createRandomSource(seed: number): RandomSource {
  let state = seed;
  return (min, max) => {
    state = (state * MULTIPLIER) % MODULUS;
    return min + ((max - min) * state) / MODULUS;
  };
}
