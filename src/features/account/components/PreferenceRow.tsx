import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type Preferences,
  usePreferences,
} from '@/shared/infrastructure/preferences';
import {
  ActionSheet,
  Icon,
  type Option,
  Row,
  type RowProps,
} from '@/shared/ui';

type Props<Name extends keyof Preferences> = Pick<
  RowProps,
  'title' | 'icon' | 'tone'
> & {
  name: Name;
  options: Option<Preferences[Name]>[];
};

/** Shows one preference's value, and opens its options. */
export function PreferenceRow<Name extends keyof Preferences>({
  name,
  options,
  ...row
}: Props<Name>) {
  const { t } = useTranslation();
  const { preferences, updatePreferences } = usePreferences();
  const update = useMutation({ mutationFn: updatePreferences });
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(
    ({ value }) => value === preferences[name],
  );

  return (
    <>
      <Row
        {...row}
        caption={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title={row.title}
          subtitle={t('account.preferences.current', {
            value: selectedOption?.label,
          })}
          onClose={() => setIsOpen(false)}
          actions={options.map(option => ({
            title: option.label,
            trailing:
              option === selectedOption ? (
                <Icon icon={Check} color="link" />
              ) : null,
            onPress: () => update.mutate({ [name]: option.value }),
          }))}
        />
      )}
    </>
  );
}
