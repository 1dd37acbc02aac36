import { convertToKg } from '@/lib/units/load';

import { buildLine } from './workouts';

/** A three-part class that uses per-set loads, EMOM slots, inner rounds, a buy-in, a cash-out and rests. */
export const CLASS_DRAFT = {
  title: 'Jueves de pierna',
  coachWarmup: '2 rondas: 200 m remo, 10 sentadillas',
  parts: [
    {
      label: 'Fuerza',
      format: 'strength',
      settings: { rounds: 3, repScheme: [5, 3, 1], restSec: 120 },
      lines: [
        buildLine('back-squat', {
          setPrescriptions: [{ loadPercent: 70 }, { loadPercent: 80 }, { loadPercent: 90 }],
          note: 'Tempo 30X1',
        }),
      ],
    },
    {
      label: '',
      format: 'emom',
      settings: { rounds: 9, workSec: 60 },
      lines: [
        buildLine('row', { calories: 15, alternateQuantity: 12, intervalIndex: 0 }),
        buildLine('burpee', { isMaxEffort: true, intervalIndex: 1 }),
        { rawName: 'descanso', lineType: 'rest', intervalIndex: 2 },
      ],
    },
    {
      label: 'Metcon',
      format: 'forTime',
      settings: { rounds: 2, timeCapSec: 1200 },
      note: 'En parejas',
      lines: [
        buildLine('run', { lineType: 'buyIn', distanceM: 800 }),
        buildLine('pull-up', { reps: 5, groupIndex: 0, groupRoundCount: 3 }),
        buildLine('push-up', { reps: 10, groupIndex: 0, groupRoundCount: 3 }),
        buildLine('thruster', {
          reps: 15,
          loadKg: convertToKg(95, 'lb'),
          alternateLoadKg: convertToKg(65, 'lb'),
          loadUnit: 'lb',
        }),
        { rawName: 'rest', lineType: 'rest', durationSec: 90 },
        buildLine('double-under', { lineType: 'cashOut', reps: 100 }),
      ],
    },
  ],
};
