import { clsx } from 'clsx';
import { View } from 'react-native';

type Props = {
  /** Clamped to the range 0 to 100. */
  percent: number;
  /** Read by screen readers. */
  label: string;
  fillClassName?: string;
  className?: string;
};

export function ProgressBar({
  percent,
  label,
  fillClassName = 'bg-primary',
  className,
}: Props) {
  const value = Math.min(100, Math.max(0, Math.round(percent)));
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={value}
      className={clsx('h-2 overflow-hidden rounded-full bg-muted', className)}
    >
      <View
        className={clsx('h-2 rounded-full', fillClassName)}
        style={{ width: `${value}%` }}
      />
    </View>
  );
}
