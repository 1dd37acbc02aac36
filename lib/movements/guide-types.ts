import type { LocalizedText } from '@/lib/text/language';

export type MovementFault = { fault: LocalizedText; correction: LocalizedText };

/** With `movementId`, the text explains that substitute; without it, the text describes an easier version. */
type ScalingOption = LocalizedText & { movementId?: string };

export type MovementGuide = {
  steps: readonly LocalizedText[];
  faults: readonly MovementFault[];
  scaling: readonly ScalingOption[];
};

export type GuidesByMovementId = Readonly<Record<string, MovementGuide>>;
