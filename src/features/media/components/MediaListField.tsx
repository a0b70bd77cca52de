import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Field, type FieldProps, Icon, Notice } from '@/shared/ui';
import { useMediaSource } from '../hooks/useMediaSource';
import type { FormMedia, MediaKind } from '../types';
import { MediaTile } from './MediaTile';
import { MediaViewer } from './MediaViewer';
import { SourceButtons } from './SourceButtons';

type Props = FieldProps & {
  value: FormMedia[];
  onChange: (items: FormMedia[]) => void;
  maxCount: number;
  kind: MediaKind;
};

export function MediaListField({
  value,
  onChange,
  maxCount,
  kind,
  ...field
}: Props) {
  const { t } = useTranslation();
  const [viewedIndex, setViewedIndex] = useState<number>();
  const source = useMediaSource({
    kind,
    maxCount,
    usedCount: value.length,
    onPick: items => onChange([...value, ...items]),
  });

  function removeItem(removedItem: FormMedia) {
    source.clearError();
    onChange(value.filter(item => item !== removedItem));
  }

  return (
    <Field {...field}>
      {!!source.error && <Notice tone="destructive" message={source.error} />}
      <SourceButtons kind={kind} source={source} />
      {value.length > 0 && (
        <View className="-mx-1 flex-row flex-wrap">
          {value.map((media, index) => (
            <View key={media.id} className="aspect-square w-1/3 p-1">
              <MediaTile
                {...{ media, index }}
                count={value.length}
                onPress={setViewedIndex}
                className="flex-1"
              />
              <Pressable
                role="button"
                aria-label={t(`media.remove.${media.type}`, {
                  number: index + 1,
                })}
                onPress={() => removeItem(media)}
                className="absolute right-0 top-0 h-11 w-11 items-center justify-center active:opacity-60"
              >
                <View className="rounded-full bg-scrim/70 p-1">
                  <Icon icon={X} color="on-primary" size={16} />
                </View>
              </Pressable>
            </View>
          ))}
        </View>
      )}
      {viewedIndex !== undefined && (
        <MediaViewer
          items={value}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(undefined)}
        />
      )}
    </Field>
  );
}
