import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Field, Icon, Text } from '@/shared/ui';
import { CATEGORY_ICONS, getCategoryLabel } from '../describeEntry';
import {
  CATEGORIES,
  type EntryCategory,
  type EntryKind,
} from '../domain/entries';

type Props = {
  kind: EntryKind;
  value: EntryCategory;
  onChange: (category: EntryCategory) => void;
};

export function CategoryField({ kind, value, onChange }: Props) {
  const { t } = useTranslation();
  const label = t('moneyEntries.form.category');
  return (
    <Field label={label}>
      <View
        role="radiogroup"
        aria-label={label}
        className="flex-row flex-wrap gap-2"
      >
        {CATEGORIES[kind].map(category => {
          const isSelected = category === value;
          const color = isSelected ? 'info' : 'muted-foreground';
          return (
            <Pressable
              key={category}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(category)}
              className={clsx(
                'min-h-11 grow basis-2/5 flex-row items-center gap-2 rounded-xl border px-3 active:opacity-70',
                isSelected
                  ? 'border-link bg-info-fill'
                  : 'border-border bg-card',
              )}
            >
              <Icon
                icon={CATEGORY_ICONS[category].icon}
                color={color}
                size={18}
              />
              <Text
                variant="caption"
                weight="semibold"
                color={color}
                className="shrink"
              >
                {getCategoryLabel(category)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </Field>
  );
}
