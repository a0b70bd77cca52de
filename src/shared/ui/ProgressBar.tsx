import { clsx } from 'clsx';
import { View } from 'react-native';

type Segment = { percent: number; className: string };

type Props = {
  /** Clamped to the range 0 to 100. */
  percent: number;
  /** Read by screen readers. */
  label: string;
  fillClassName?: string;
  /** Drawn after the fill, and not read by screen readers. */
  extraSegments?: Segment[];
  className?: string;
};

export function ProgressBar({
  percent,
  label,
  fillClassName = 'bg-primary',
  extraSegments = [],
  className,
}: Props) {
  const value = Math.min(100, Math.max(0, Math.round(percent)));
  const segments = [
    { percent: value, className: fillClassName },
    ...extraSegments,
  ].filter(segment => segment.percent > 0);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={value}
      className={clsx(
        'h-2 flex-row gap-0.5 overflow-hidden rounded-full bg-muted',
        className,
      )}
    >
      {segments.map(segment => (
        <View
          key={segment.className}
          className={clsx('h-2 rounded-full', segment.className)}
          style={{ width: `${segment.percent}%` }}
        />
      ))}
    </View>
  );
}
