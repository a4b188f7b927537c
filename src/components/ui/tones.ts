import type { ColorName } from '../../theme/palette';

export const TONE_COLORS = {
  neutral: { background: 'surfaceMuted', content: 'textSecondary' },
  accent: { background: 'accentBackground', content: 'accent' },
  warning: { background: 'warningBackground', content: 'warning' },
  danger: { background: 'dangerBackground', content: 'danger' },
} satisfies Record<string, { background: ColorName; content: ColorName }>;

export type Tone = keyof typeof TONE_COLORS;
