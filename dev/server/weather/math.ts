import { clamp } from 'es-toolkit';
import { createNoise3D } from 'simplex-noise';

const NOISE_SEED = 20_270_108;

/** The Park-Miller generator, because simplex-noise takes a random function instead of a seed. */
function createRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

/** Smooth seeded noise from -1 to 1, whose features are about 1 unit wide. */
export const getNoise = createNoise3D(createRandom(NOISE_SEED));

export const interpolate = (from: number, to: number, fraction: number) =>
  from + (to - from) * fraction;

/** Eases from 0 at `zeroAt` to 1 at `oneAt`, and is constant beyond them. */
export function smoothStep(zeroAt: number, oneAt: number, value: number): number {
  const fraction = clamp((value - zeroAt) / (oneAt - zeroAt), 0, 1);
  return fraction * fraction * (3 - 2 * fraction);
}
