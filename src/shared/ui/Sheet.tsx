import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, type Store, useStore } from '@/shared/createStore';
import { useConfirmDiscard } from './ConfirmProvider';
import { IconButton } from './IconButton';
import { Text } from './Text';

const TOP_MARGIN = 24;

export const IsInSheetContext = createContext(false);

type Props = PropsWithChildren<{
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Asks before closing, and turns off the swipe. */
  hasUnsavedInput?: boolean;
  onClose: () => void;
}>;

function useAndroidBack(onBack: () => void) {
  const handleBack = useEffectEvent(onBack);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (Platform.OS === 'android' && isFocused) {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          handleBack();
          return true;
        },
      );
      return () => subscription.remove();
    }
  }, [isFocused]);
}

/** The library keeps an unmounted sheet's content while it slides out; this stops a second tap. */
function TouchGuard({
  isClosingStore,
  children,
}: PropsWithChildren<{ isClosingStore: Store<boolean> }>) {
  const pointerEvents = useStore(isClosingStore) ? 'none' : 'auto';
  return (
    <View className="gap-3" style={{ pointerEvents }}>
      {children}
    </View>
  );
}

/** A bottom sheet that is open while it is mounted, and as tall as its content. */
export function Sheet({
  title,
  subtitle,
  leading,
  hasUnsavedInput = false,
  onClose,
  children,
}: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const confirmDiscard = useConfirmDiscard();
  const modalRef = useRef<BottomSheetModal>(null);

  const hasOpenedRef = useRef(false);
  const [isClosingStore] = useState(() => createStore(false));

  useLayoutEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    isClosingStore.setValue(false);
    modal?.present();
    return () => {
      isClosingStore.setValue(true);
      // The library would leave behind a sheet that is unmounted before its first layout.
      if (!hasOpenedRef.current) {
        modal?.dismiss();
      }
    };
  }, [isClosingStore]);

  async function requestClose() {
    if (!hasUnsavedInput || (await confirmDiscard())) {
      onClose();
    }
  }
  useAndroidBack(() => void requestClose());

  const requestCloseRef = useRef(requestClose);
  useEffect(() => {
    requestCloseRef.current = requestClose;
  });
  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel=""
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior="none"
      >
        <Pressable
          aria-hidden
          focusable={false}
          className="flex-1"
          onPress={() => requestCloseRef.current()}
        />
      </BottomSheetBackdrop>
    ),
    [],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + TOP_MARGIN}
      enablePanDownToClose={!hasUnsavedInput}
      keyboardBlurBehavior="restore"
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onChange={() => (hasOpenedRef.current = true)}
      // The closing animation of an unmounted sheet must not close the one that replaced it.
      onDismiss={() => modalRef.current && onClose()}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          className="gap-3 px-5"
          style={{ paddingBottom: Math.max(insets.bottom, 20) }}
        >
          <View className="flex-row items-center gap-3">
            {leading}
            <View className="flex-1">
              <Text variant="heading" role="heading" numberOfLines={2}>
                {title}
              </Text>
              {!!subtitle && <Text variant="caption">{subtitle}</Text>}
            </View>
            <IconButton
              icon={X}
              variant="subtle"
              label={t('common.close')}
              onPress={requestClose}
              className="-mr-2.5"
            />
          </View>
          <IsInSheetContext value>
            <TouchGuard isClosingStore={isClosingStore}>{children}</TouchGuard>
          </IsInSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function SheetBackground() {
  return <View className="absolute inset-0 rounded-t-3xl bg-card" />;
}

function SheetHandle() {
  return (
    <View className="my-2.5 h-1 w-11 self-center rounded-full bg-border" />
  );
}
