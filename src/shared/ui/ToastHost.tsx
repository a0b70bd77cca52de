import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from '@/shared/createStore';
import { Icon } from './Icon';
import { Text } from './Text';
import { toastStore } from './toast';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;
const BOTTOM_BAR_CLEARANCE = 88;

export function ToastHost() {
  const toast = useStore(toastStore);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (toast) {
      const durationMs =
        toast.isError || toast.action ? LONG_DURATION_MS : SHORT_DURATION_MS;
      const timer = setTimeout(() => toastStore.setValue(null), durationMs);
      return () => clearTimeout(timer);
    }
  }, [toast]);

  if (!toast) {
    return null;
  }
  const { message, isError, action } = toast;
  return (
    <View
      role="status"
      className="absolute inset-x-5 min-h-12 flex-row items-center gap-2.5 rounded-xl bg-foreground px-4"
      style={{
        bottom: insets.bottom + BOTTOM_BAR_CLEARANCE,
        pointerEvents: action ? 'auto' : 'none',
      }}
    >
      <Icon icon={isError ? CircleAlert : CircleCheck} color="background" />
      <Text weight="medium" color="background" className="flex-1 py-3">
        {message}
      </Text>
      {action && (
        <Pressable
          role="button"
          className="min-h-11 justify-center px-1 active:opacity-60"
          onPress={() => {
            toastStore.setValue(null);
            action.onPress();
          }}
        >
          <Text weight="bold" color="background" className="underline">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
