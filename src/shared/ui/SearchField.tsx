import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

const MAX_QUERY_LENGTH = 100;

type Props = {
  value: string;
  onChange: (value: string) => void;
  placeholder: string;
};

export function SearchField({ value, onChange, placeholder }: Props) {
  const { t } = useTranslation();
  return (
    <Input
      role="searchbox"
      aria-label={placeholder}
      value={value}
      onChangeText={onChange}
      placeholder={placeholder}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={
        <View className="-mr-1 pl-3.5">
          <Icon icon={Search} color="muted-foreground" size={18} />
        </View>
      }
      trailing={
        value !== '' && (
          <IconButton
            icon={X}
            variant="subtle"
            label={t('common.clearSearch')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
