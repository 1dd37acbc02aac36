import { colors, type ColorName } from '@/constants/theme';

export const TONES = {
  accent: { backgroundColor: colors.accentTint, borderColor: colors.accentTintBorder, color: 'accent' },
  amber: { backgroundColor: colors.amberTint, borderColor: colors.amberTintBorder, color: 'amber' },
  danger: { backgroundColor: colors.dangerTint, borderColor: colors.dangerTintBorder, color: 'dangerOnTint' },
  neutral: { backgroundColor: colors.inset, borderColor: colors.border, color: 'secondary' },
} satisfies Record<string, { backgroundColor: string; borderColor: string; color: ColorName }>;

export type Tone = keyof typeof TONES;
