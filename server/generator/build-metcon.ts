import type { Goal, Sport } from '@/lib/profile/schema';
import { listMovements } from '@/lib/workout/list-movements';
import type { PartTemplate } from '@/lib/workout/template';

import {
  listAmraps,
  listEmoms,
  listRaces,
  listRepeatedAmraps,
  listRepSchemes,
  listRoundsForTime,
  listStationIntervals,
} from './metcon-formats';
import { shuffleItems } from './random';
import type { BlockContext } from './select-exercises';

/** The weight of a format is the product of its factors for the goal and the sport, each 1 by default. */
type FormatRule = {
  listVariants: (context: BlockContext) => PartTemplate[];
  factors: Partial<Record<Goal | Sport, number>>;
};

const FORMAT_RULES: readonly FormatRule[] = [
  { listVariants: listAmraps, factors: { conditioning: 2, weightLoss: 2 } },
  { listVariants: listRepeatedAmraps, factors: { weightLoss: 0.5 } },
  { listVariants: listRoundsForTime, factors: { competition: 3, conditioning: 2 } },
  { listVariants: listRepSchemes, factors: { competition: 3, strength: 2, weightLoss: 0.3, hyrox: 0 } },
  { listVariants: listEmoms, factors: { weightLoss: 2 } },
  { listVariants: listStationIntervals, factors: { weightLoss: 3, competition: 0.3, crossfit: 0.5 } },
  { listVariants: listRaces, factors: { competition: 4, crossfit: 0, hyrox: 5 } },
];

/** Draws a format. A variant that uses equipment and differs in format from the previous block comes first. */
export function buildMetcon(context: BlockContext): PartTemplate | undefined {
  const { profile, earlierParts, random } = context;
  const getWeight = ({ factors }: FormatRule) => (factors[profile.goal] ?? 1) * (factors[profile.sport] ?? 1);
  const rules = FORMAT_RULES.filter((rule) => getWeight(rule) > 0);
  const variants = shuffleItems(rules, random, getWeight).flatMap(({ listVariants }) =>
    shuffleItems(listVariants(context), random),
  );
  const getVariantScore = (part: PartTemplate) =>
    Number(part.format !== earlierParts.at(-1)?.format) +
    Number(listMovements([part]).some(({ equipment }) => equipment.length > 0));
  return variants.sort((left, right) => getVariantScore(right) - getVariantScore(left))[0];
}
