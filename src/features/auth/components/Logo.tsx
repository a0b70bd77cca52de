import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { useTheme } from '@/shared/ui';

/** The plumb bob of `assets/icon.svg`. */
export function Logo() {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      className="h-16 w-16 overflow-hidden rounded-2xl bg-primary"
    >
      <Svg viewBox="0 0 108 108" width="100%" height="100%">
        <G fill={colors['on-primary']}>
          <Rect x={52.25} y={0} width={3.5} height={30} />
          <Rect x={46} y={28} width={16} height={9} rx={2.5} />
          <Path d="M54 39.5H43L33.5 53 54 93Z" />
          <Path d="M54 39.5H65L74.5 53 54 93Z" fillOpacity={0.72} />
        </G>
      </Svg>
    </View>
  );
}
