import { z } from 'zod';

import { LOAD_UNITS } from '@/lib/units/load';
import { LINE_TYPES, WORKOUT_FORMATS } from '@/lib/workout/schema';

// The model copies numbers and units as written, and `normalizeWorkout` converts and bounds them: strict mode
// rejects range keywords. The objects are strict so that a number under an unknown key is not silently dropped.

const describeOptional = <Schema extends z.ZodType>(schema: Schema, description: string) =>
  schema.nullish().describe(description);
const describeNumber = (description: string) => describeOptional(z.number(), description);
const describeNumbers = (description: string) => describeOptional(z.array(z.number()), description);
const describeText = (description: string) => describeOptional(z.string(), description);

const lineSchema = z.strictObject({
  sourceText: z
    .string()
    .describe('The whole line, copied exactly, followed by any load or reps written for it elsewhere.'),
  name: z.string().describe("The coach's words for the movement, without quantity or load."),
  englishName: describeText('The standard English name of exactly this movement, unabbreviated.'),
  lineType: describeOptional(z.enum(LINE_TYPES), 'buyIn and cashOut are done once, outside the rounds.'),
  reps: describeNumber('Null when a repScheme applies.'),
  repScheme: describeNumbers("Reps per round, only when they differ from the part's repScheme."),
  calories: describeNumber('The higher value of a pair.'),
  distance: describeNumber('In distanceUnit; the higher value of a pair.'),
  distanceUnit: describeOptional(z.enum(['m', 'km', 'ft', 'yd', 'mi']), 'As written.'),
  alternateQuantity: describeNumber('The lower value of a reps, calories or distance pair.'),
  durationSec: describeNumber('For a hold, a timed effort or a rest.'),
  isMaxEffort: describeOptional(z.boolean(), 'True for max reps, calories or distance.'),
  loads: describeNumbers('One load or an Rx pair, per implement, as written.'),
  loadUnit: describeOptional(z.enum([...LOAD_UNITS, 'pood']), 'As written; # is lb. Null when not written.'),
  loadPercent: describeNumber('Percentage of the one-rep max.'),
  sets: describeOptional(
    z.array(z.strictObject({ load: z.number().nullish(), loadPercent: z.number().nullish() })),
    'One entry per set, only when the load or percentage changes between sets.',
  ),
  implementCount: describeNumber('2 for two dumbbells or kettlebells.'),
  intervalIndex: describeNumber('Zero-based slot of an alternating EMOM.'),
  groupIndex: describeNumber('Zero-based; shared by consecutive lines that form an inner block.'),
  groupRoundCount: describeNumber('Rounds of the inner block.'),
  note: describeText('Height, range, RPE, tempo, per side or substitution, as written.'),
});

const partSchema = z.strictObject({
  label: describeText('The section heading.'),
  format: z.enum(WORKOUT_FORMATS),
  timeCapSec: describeNumber('The duration of an AMRAP, or a time cap. A target time is a note.'),
  rounds: describeNumber('Rounds, strength sets, or the total number of EMOM intervals.'),
  workSec: describeNumber('Work per interval; for an EMOM, the interval length.'),
  restSec: describeNumber('Rest between rounds, sets or intervals.'),
  repScheme: describeNumbers('Reps per round for every line, such as [21, 15, 9].'),
  repIncrement: describeNumber('Reps added per round in an open ladder or a death by.'),
  repeatCount: describeNumber('Repetitions of the whole part, as in 3 x AMRAP 4.'),
  repeatRestSec: describeNumber('Rest between those repetitions.'),
  isLoadFixed: describeOptional(z.boolean(), 'True only for a Hyrox race simulation at race loads.'),
  note: describeText('Partner rules, targets and scaled levels, as written.'),
  lines: z.array(lineSchema),
});

export const modelOutputSchema = z.strictObject({
  title: describeText("The workout's written name."),
  coachWarmup: describeText('The warm-up block, copied exactly.'),
  parts: z.array(partSchema).describe('Empty when the input holds no workout.'),
  unparsedLines: describeOptional(
    z.array(z.string()),
    'Lines that may be a prescription and that are illegible, ambiguous or fit no field.',
  ),
});

export type ModelLine = z.infer<typeof lineSchema>;
export type ModelOutput = z.infer<typeof modelOutputSchema>;

/** The schema in the subset that strict mode accepts, in which every property is required. */
export const MODEL_OUTPUT_JSON_SCHEMA = {
  ...z.toJSONSchema(modelOutputSchema, {
    override({ jsonSchema }) {
      if (jsonSchema.properties) jsonSchema.required = Object.keys(jsonSchema.properties);
    },
  }),
  $schema: undefined,
};
