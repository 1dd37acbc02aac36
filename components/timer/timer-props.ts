import type { SessionStep } from '@/lib/session/session';
import type { TimerState } from '@/lib/timer/types';

export type TimerProps = { step: SessionStep; state: TimerState };
