import { matchMovement } from '@/lib/movements/match-movement';
import { convertToKg } from '@/lib/units/load';
import { lineDraftSchema, type LineDraft } from '@/lib/workout/schema';
import { inferLoadUnit } from '@/server/notation/lines/loads';
import { UNITS } from '@/server/notation/vocabulary/units';

import type { ModelLine } from './output-schema';

const METERS_PER_UNIT = {
  m: 1,
  km: UNITS.kilometer.factor,
  ft: UNITS.foot.factor,
  yd: UNITS.yard.factor,
  mi: UNITS.mile.factor,
};

/** Removes the values that a model writes for "does not apply": null, 0, false, '' and []. */
export function omitEmptyValues(fields: object): object {
  return Object.fromEntries(
    Object.entries(fields).filter(([, value]) => (Array.isArray(value) ? value.length > 0 : value)),
  );
}

/** A load whose unit is neither written nor customary is read as kg, with `loadUnit` undefined. */
function convertLoads({ loads, sets, loadUnit }: ModelLine, movementId: string | undefined) {
  const pair = (loads ?? []).filter(Boolean).sort((first, second) => second - first);
  const values = pair.length > 0 ? pair : (sets ?? []).flatMap(({ load }) => load || []);
  const unit = loadUnit ?? inferLoadUnit(movementId, values);
  const convertLoad = (value?: number | null) =>
    value && (unit === 'pood' ? value * UNITS.pood.factor : convertToKg(value, unit ?? 'kg'));
  return {
    loadKg: convertLoad(pair[0]),
    alternateLoadKg: convertLoad(pair[1]),
    loadUnit: values.length > 0 && (unit === 'pood' ? 'kg' : unit),
    setPrescriptions: sets?.map(({ load, loadPercent }) =>
      omitEmptyValues({ loadKg: convertLoad(load), loadPercent }),
    ),
  };
}

function convertDistances({ distance, distanceUnit, alternateQuantity, reps, calories }: ModelLine) {
  if (!distance) return {};
  const convertDistance = (value: number) => Math.round(value * METERS_PER_UNIT[distanceUnit ?? 'm']);
  const isDistancePair = alternateQuantity && !reps && !calories;
  return {
    distanceM: convertDistance(distance),
    alternateQuantity: isDistancePair ? convertDistance(alternateQuantity) : alternateQuantity,
  };
}

/** Resolves the movement and converts the units. Returns undefined when a value is outside the schema's bounds. */
export function normalizeLine(line: ModelLine): LineDraft | undefined {
  const { name, englishName, lineType } = line;
  const match = lineType === 'rest' ? undefined : (matchMovement(name) ?? matchMovement(englishName ?? ''));
  const movementId = match?.movement.id;
  const fields = omitEmptyValues({
    ...line,
    ...convertLoads(line, movementId),
    ...convertDistances(line),
    movementId,
    note: [match?.isVariant && name.trim(), line.note].filter(Boolean).join(', '),
    lineType: lineType !== 'work' && lineType,
  });
  return lineDraftSchema.safeParse({ ...fields, rawName: name.trim() }).data;
}
