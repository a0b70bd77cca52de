import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Field, type FieldProps, IconButton, Text } from '@/shared/ui';
import { useMediaSource } from '../hooks/useMediaSource';
import type { FormMedia } from '../types';
import { MediaImage } from './MediaImage';
import { MediaViewer } from './MediaViewer';
import { SourceButtons } from './SourceButtons';

type Props = FieldProps & {
  value: FormMedia | null;
  onChange: (photo: FormMedia | null) => void;
};

/** One photo, such as a receipt or a logo. */
export function PhotoField({ value, onChange, ...field }: Props) {
  const { t } = useTranslation();
  const [isViewing, setIsViewing] = useState(false);
  const source = useMediaSource({
    kind: 'photo',
    maxCount: 1,
    usedCount: 0,
    onPick: ([photo = null]) => onChange(photo),
  });

  return (
    <Field {...field} error={source.error ?? field.error}>
      {value ? (
        <View className="flex-row items-center rounded-xl border border-border bg-card pr-2">
          <Pressable
            role="button"
            onPress={() => setIsViewing(true)}
            className="flex-1 flex-row items-center gap-3 p-1.5 active:opacity-70"
          >
            <MediaImage media={value} className="h-14 w-14 rounded-lg" />
            <Text weight="semibold" color="link" className="shrink">
              {t('media.viewPhoto')}
            </Text>
          </Pressable>
          <IconButton
            icon={Trash}
            variant="subtle"
            label={t('media.removePhoto')}
            onPress={() => onChange(null)}
          />
        </View>
      ) : (
        <SourceButtons kind="photo" source={source} />
      )}
      {isViewing && value && (
        <MediaViewer
          items={[value]}
          title={field.label}
          onClose={() => setIsViewing(false)}
        />
      )}
    </Field>
  );
}
