import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { ConfirmProvider } from '@/shared/ui/ConfirmProvider';
import { ToastHost } from '@/shared/ui/ToastHost';

/** Each stack screen hosts its own overlays, because an iOS modal covers anything at the root. */
export function ScreenLayout({ children }: PropsWithChildren) {
  const isFocused = useIsFocused();
  return (
    <ConfirmProvider>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      {isFocused && <ToastHost />}
    </ConfirmProvider>
  );
}
