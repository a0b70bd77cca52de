import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import {
  type ComponentType,
  type ReactNode,
  type Ref,
  use,
  useState,
} from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { getInputBoxClasses } from './Field';
import { IsInSheetContext } from './Sheet';
import { MAX_FONT_SCALE } from './Text';
import { useTheme } from './theme/useTheme';

type NativeInputProps = TextInputProps & { ref?: Ref<TextInput> };

export type InputProps = Omit<NativeInputProps, 'className'> & {
  leading?: ReactNode;
  trailing?: ReactNode;
  hasError?: boolean;
};

// Styles instead of classes, which `BottomSheetTextInput` would ignore.
const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 14,
    paddingVertical: 12,
    fontFamily: 'Inter-Regular',
    fontSize: 15,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});

/** The bordered text box, without a label. */
export function Input({
  leading,
  trailing,
  hasError = false,
  onFocus,
  onBlur,
  style,
  ...props
}: InputProps) {
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const NativeInput = (
    use(IsInSheetContext) ? BottomSheetTextInput : TextInput
  ) as ComponentType<NativeInputProps>;

  return (
    <View className={getInputBoxClasses(hasError, isFocused)}>
      {leading}
      <NativeInput
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        keyboardAppearance={colorScheme}
        placeholderTextColor={colors['muted-foreground']}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          { color: colors.foreground },
          style,
        ]}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing}
    </View>
  );
}
