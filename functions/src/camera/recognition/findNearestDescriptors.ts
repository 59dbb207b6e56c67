import { DESCRIPTOR_BYTES } from './extractFeatures';

const WORD_BYTES = 4;
const WORD_COUNT = Math.ceil(DESCRIPTOR_BYTES / WORD_BYTES);
/** Words compared between two checks for an early exit. */
const BLOCK_WORD_COUNT = 4;
const MAX_DISTANCE = 8 * DESCRIPTOR_BYTES;

interface NearestDescriptor {
  sourceIndex: number;
  targetIndex: number;
  /** The distance to the nearest descriptor over that to the second nearest. */
  distanceRatio: number;
}

/** Pads each descriptor with zeros to whole 32-bit words. */
function convertToWords(descriptors: Uint8Array): Int32Array {
  const count = descriptors.length / DESCRIPTOR_BYTES;
  const bytes = new Uint8Array(count * WORD_COUNT * WORD_BYTES);
  for (let index = 0; index < count; index += 1) {
    const offset = index * DESCRIPTOR_BYTES;
    bytes.set(
      descriptors.subarray(offset, offset + DESCRIPTOR_BYTES),
      index * WORD_COUNT * WORD_BYTES,
    );
  }
  return new Int32Array(bytes.buffer);
}

/** Each byte of the result holds the number of set bits in that byte of `word`. */
function countBitsPerByte(word: number): number {
  const pairs = (word - ((word >>> 1) & 0x55555555)) | 0;
  const nibbles = ((pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333)) | 0;
  return (nibbles + (nibbles >>> 4)) & 0x0f0f0f0f;
}

function findNearestDescriptor(
  source: Int32Array,
  targets: Int32Array,
): Omit<NearestDescriptor, 'sourceIndex'> {
  let nearestOffset = 0;
  let nearestDistance = MAX_DISTANCE;
  let secondDistance = MAX_DISTANCE;
  for (let offset = 0; offset < targets.length; offset += WORD_COUNT) {
    let distance = 0;
    for (
      let index = 0;
      index < WORD_COUNT && distance < secondDistance;
      index += BLOCK_WORD_COUNT
    ) {
      const byteCounts =
        countBitsPerByte(source[index] ^ targets[offset + index]) +
        countBitsPerByte(source[index + 1] ^ targets[offset + index + 1]) +
        countBitsPerByte(source[index + 2] ^ targets[offset + index + 2]) +
        countBitsPerByte(source[index + 3] ^ targets[offset + index + 3]);
      // The multiplication sums the four bytes into the highest one.
      distance += Math.imul(byteCounts, 0x01010101) >>> 24;
    }
    if (distance < nearestDistance) {
      secondDistance = nearestDistance;
      nearestDistance = distance;
      nearestOffset = offset;
    } else if (distance < secondDistance) {
      secondDistance = distance;
    }
  }
  return {
    targetIndex: nearestOffset / WORD_COUNT,
    distanceRatio: nearestDistance / secondDistance,
  };
}

/**
 * Exact nearest neighbours by Hamming distance. Unlike OpenCV's `BFMatcher`, it
 * stops comparing a target that can no longer be one of the nearest two.
 */
export function findNearestDescriptors(
  sources: Uint8Array,
  targets: Uint8Array,
): NearestDescriptor[] {
  if (targets.length < 2 * DESCRIPTOR_BYTES) {
    return [];
  }
  const [sourceWords, targetWords] = [sources, targets].map(convertToWords);
  return Array.from(
    { length: sourceWords.length / WORD_COUNT },
    (_item, sourceIndex) => ({
      sourceIndex,
      ...findNearestDescriptor(
        sourceWords.subarray(sourceIndex * WORD_COUNT),
        targetWords,
      ),
    }),
  );
}
