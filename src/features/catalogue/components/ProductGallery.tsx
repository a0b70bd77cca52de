import { clsx } from 'clsx';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { ProductImage } from './ProductImage';

export function ProductGallery({ urls }: { urls: string[] }) {
  const { t } = useTranslation();
  const [shownIndex, setShownIndex] = useState(0);
  return (
    <View>
      <ProductImage
        url={urls[shownIndex]}
        isLarge
        className="aspect-[4/3] w-full rounded-2xl border border-border"
      />
      {urls.length > 1 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          className="absolute inset-x-0 bottom-0"
          contentContainerClassName="gap-2 p-3"
        >
          {urls.map((url, index) => (
            <Pressable
              key={index}
              role="radio"
              aria-checked={index === shownIndex}
              aria-label={t('catalogue.detail.photo', { number: index + 1 })}
              onPress={() => setShownIndex(index)}
              className="active:opacity-70"
            >
              <ProductImage
                url={url}
                className={clsx(
                  'h-12 w-12 rounded-xl border-2',
                  index === shownIndex ? 'border-link' : 'border-card',
                )}
              />
            </Pressable>
          ))}
        </ScrollView>
      )}
    </View>
  );
}
