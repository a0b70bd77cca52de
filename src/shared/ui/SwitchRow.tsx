import { Switch } from 'react-native';
import { Row, type RowProps } from './Row';
import { useTheme } from './theme/useTheme';

type Props = Omit<RowProps, 'trailing' | 'onPress'> & {
  value: boolean;
  onChange: (value: boolean) => void;
};

export function SwitchRow({ value, onChange, isDisabled, ...row }: Props) {
  const { colors } = useTheme();
  return (
    <Row
      {...row}
      trailing={
        <Switch
          aria-label={row.title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          thumbColor={colors['on-primary']}
          trackColor={{
            true: colors.primary,
            false: colors['muted-foreground'],
          }}
        />
      }
    />
  );
}
