import { clsx } from 'clsx';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { View } from 'react-native';
import { MediaImage } from '@/features/media';
import { Icon } from '@/shared/ui';
import type { Course } from '../api';

type Props = { cover: Course['cover']; className: string; iconSize?: number };

/** Sized by `className`. */
export function CourseCover({ cover, className, iconSize = 40 }: Props) {
  return (
    <View
      aria-hidden
      className={clsx(
        'items-center justify-center overflow-hidden bg-info-fill',
        className,
      )}
    >
      {cover ? (
        <MediaImage media={cover} className="h-full w-full" />
      ) : (
        <Icon icon={GraduationCap} color="info" size={iconSize} />
      )}
    </View>
  );
}
