import { clsx } from 'clsx';
import Package from 'lucide-react-native/icons/package';
import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Icon } from '@/shared/ui';

type Props = {
  url: string | null | undefined;
  /** The size and corners. Defaults to a row's thumbnail. */
  className?: string;
  isLarge?: boolean;
};

/** Decorative. The placeholder shows without a `url`, and when the image cannot be loaded. */
export function ProductImage({
  url,
  className = 'h-12 w-12 rounded-xl',
  isLarge,
}: Props) {
  const [failedUrl, setFailedUrl] = useState<string>();
  return (
    <View
      aria-hidden
      className={clsx(
        'items-center justify-center overflow-hidden bg-muted',
        className,
      )}
    >
      {url && url !== failedUrl ? (
        <Image
          key={url}
          source={{ uri: url }}
          resizeMode="cover"
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
          onError={() => setFailedUrl(url)}
        />
      ) : (
        <View className={clsx(isLarge && 'rounded-full bg-card p-4')}>
          <Icon
            icon={Package}
            color="muted-foreground"
            size={isLarge ? 28 : 20}
          />
        </View>
      )}
    </View>
  );
}
