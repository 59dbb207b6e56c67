import type { Position } from '@hereabouts/contracts';
import { z } from 'zod';

export type ClaimValue =
  | { type: 'item'; id: string }
  | {
      type: 'time';
      year: number;
      precision: 'year' | 'decade' | 'century' | 'millennium';
      isApproximate: boolean;
    }
  | { type: 'quantity'; amount: number; unit: 'm' | 'm2' | 'count' }
  | { type: 'position'; position: Position }
  | { type: 'text'; text: string }
  | { type: 'unknown' };

export const claimSchema = z.object({
  rank: z.string(),
  mainsnak: z.object({
    snaktype: z.string(),
    datavalue: z.object({ value: z.unknown() }).optional(),
  }),
  qualifiers: z.record(z.string(), z.unknown()).catch({}),
});
type Claim = z.infer<typeof claimSchema>;

const END_TIME = 'P582';
const APPLIES_TO_PART = 'P518';
const POINT_IN_TIME = 'P585';
/** Sourcing circumstances (such as circa), earliest date and latest date. */
const UNCERTAINTY_QUALIFIERS = ['P1480', 'P1319', 'P1326'];

const MILLENNIUM_PRECISION = 6;
const COARSE_PRECISIONS = ['millennium', 'century', 'decade'] as const;

const UNITS: Record<string, [unit: 'm' | 'm2' | 'count', factor: number]> = {
  1: ['count', 1],
  Q11573: ['m', 1],
  Q174728: ['m', 0.01], // centimetre
  Q828224: ['m', 1000], // kilometre
  Q3710: ['m', 0.3048], // foot
  Q218593: ['m', 0.0254], // inch
  Q25343: ['m2', 1],
  Q35852: ['m2', 10_000], // hectare
  Q712226: ['m2', 1_000_000], // square kilometre
};

const timeSchema = z
  .object({
    time: z.string().regex(/^[+-]\d+-/),
    precision: z.int().min(MILLENNIUM_PRECISION),
  })
  .transform(({ time, precision }) => ({
    type: 'time' as const,
    year: parseInt(time, 10),
    precision:
      COARSE_PRECISIONS.at(precision - MILLENNIUM_PRECISION) ??
      ('year' as const),
    isApproximate: false,
  }));

function convertQuantity(
  amount: string,
  unitUri: string,
): ClaimValue | undefined {
  const [unit, factor] = UNITS[unitUri.replace(/.*\//, '')] ?? [];
  // Rounding removes the binary error of the multiplication.
  return (
    unit && {
      type: 'quantity',
      unit,
      amount: Number((Number(amount) * factor).toFixed(4)),
    }
  );
}

const valueSchema: z.ZodType<ClaimValue | undefined> = z.union([
  z
    .object({ id: z.string() })
    .transform(({ id }): ClaimValue => ({ type: 'item', id })),
  z.object({ 'numeric-id': z.number() }).transform((value): ClaimValue => ({
    type: 'item',
    id: `Q${value['numeric-id']}`,
  })),
  timeSchema,
  z
    .object({ amount: z.string(), unit: z.string() })
    .transform(({ amount, unit }) => convertQuantity(amount, unit)),
  z
    .object({
      latitude: z.number(),
      longitude: z.number(),
      globe: z.string().endsWith('/Q2'),
    })
    .transform(({ latitude, longitude }): ClaimValue => ({
      type: 'position',
      position: { lat: latitude, lon: longitude },
    })),
  z.string().transform((text): ClaimValue => ({ type: 'text', text })),
]);

const timeQualifierSchema = z
  .array(z.object({ datavalue: z.object({ value: timeSchema }) }))
  .catch([]);

/** The year in which a statement, such as a population count, was true. */
function getReferenceYear({ qualifiers }: Claim): number {
  return (
    timeQualifierSchema.parse(qualifiers[POINT_IN_TIME] ?? [])[0]?.datavalue
      .value.year ?? 0
  );
}

function parseValue({ mainsnak, qualifiers }: Claim): ClaimValue | undefined {
  if (mainsnak.snaktype === 'somevalue') {
    return { type: 'unknown' };
  }
  const value = valueSchema.safeParse(mainsnak.datavalue?.value).data;
  return value?.type === 'time'
    ? {
        ...value,
        isApproximate: UNCERTAINTY_QUALIFIERS.some((id) => id in qualifiers),
      }
    : value;
}

/**
 * Returns the best-ranked values that hold today for the whole item, most
 * recent first. Values in unsupported units or precisions are omitted.
 */
export function parseClaims(claims: Claim[]): ClaimValue[] {
  const currentClaims = claims.filter(
    ({ qualifiers }) =>
      !(END_TIME in qualifiers || APPLIES_TO_PART in qualifiers),
  );
  const bestRank = currentClaims.some(({ rank }) => rank === 'preferred')
    ? 'preferred'
    : 'normal';
  return currentClaims
    .filter(({ rank }) => rank === bestRank)
    .sort((first, second) => getReferenceYear(second) - getReferenceYear(first))
    .flatMap((claim) => parseValue(claim) ?? []);
}
