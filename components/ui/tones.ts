import type { ColorName } from '@/constants/theme';

export const tones = {
  neutral: { background: 'fill', foreground: 'secondaryText' },
  accent: { background: 'accentTint', foreground: 'accent' },
  success: { background: 'successFill', foreground: 'success' },
  warning: { background: 'warningFill', foreground: 'warning' },
  error: { background: 'errorFill', foreground: 'error' },
  inverse: { background: 'inverse', foreground: 'onInverse' },
  media: { background: 'scrim', foreground: 'onMedia' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof tones;
