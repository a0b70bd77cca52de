import type { ColorName } from './useTheme';

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'destructive';

/** The fill class and content colour of pills, tiles and notices. */
export const TONES: Record<Tone, { fill: string; color: ColorName }> = {
  neutral: { fill: 'bg-muted', color: 'muted-foreground' },
  info: { fill: 'bg-info-fill', color: 'info' },
  success: { fill: 'bg-success-fill', color: 'success' },
  warning: { fill: 'bg-warning-fill', color: 'warning' },
  destructive: { fill: 'bg-destructive-fill', color: 'destructive' },
};
