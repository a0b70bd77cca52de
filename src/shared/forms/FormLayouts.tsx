import { usePreventRemove } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { useStackNavigation } from '@/shared/navigation';
import {
  BottomBar,
  Button,
  ConnectionHint,
  Header,
  Screen,
  ScrollContent,
  Sheet,
  useConfirmDiscard,
} from '@/shared/ui';
import { FormError } from './FormFields';
import type { FormController } from './useZodForm';

type Props<Input extends FieldValues, Output> = PropsWithChildren<{
  /** The result of `useZodForm`. */
  controller: FormController<Input, Output>;
  title: string;
  subtitle?: string;
  submitLabel: string;
  needsConnection?: boolean;
  isSubmitDisabled?: boolean;
}>;

/** The button, with the reason why it failed or is disabled. */
export function SubmitButton<Input extends FieldValues, Output>({
  controller,
  submitLabel,
  needsConnection,
  isSubmitDisabled,
}: Omit<Props<Input, Output>, 'title'>) {
  return (
    <>
      <FormError form={controller.form} />
      {needsConnection && <ConnectionHint />}
      <Button
        label={submitLabel}
        onPress={controller.submit}
        isLoading={controller.isSubmitting}
        isDisabled={isSubmitDisabled}
        needsConnection={needsConnection}
      />
    </>
  );
}

/** Asks before going back or swiping back loses typed input, but lets `onSubmit` navigate away. */
function useDiscardGuard<Input extends FieldValues, Output>(
  controller: FormController<Input, Output>,
) {
  const navigation = useStackNavigation();
  const confirmDiscard = useConfirmDiscard();
  usePreventRemove(controller.isDirty, async ({ data }) => {
    if (controller.isSubmitRunning() || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });
}

/** A modal form. */
export function FormScreen<Input extends FieldValues, Output>(
  props: Props<Input, Output> & { action?: ReactNode; footer?: ReactNode },
) {
  const { controller, title, subtitle, action, footer, children } = props;
  useDiscardGuard(controller);

  return (
    <Screen header={<Header isModal {...{ title, subtitle, action }} />}>
      <ScrollContent>
        <View className="gap-4">{children}</View>
      </ScrollContent>
      <BottomBar>
        {footer}
        <SubmitButton {...props} />
      </BottomBar>
    </Screen>
  );
}

/** A short form in a bottom sheet. */
export function FormSheet<Input extends FieldValues, Output>(
  props: Props<Input, Output> & { onClose: () => void },
) {
  const { controller, title, subtitle, onClose, children } = props;
  useDiscardGuard(controller);
  return (
    <Sheet
      hasUnsavedInput={controller.isDirty}
      {...{ title, subtitle, onClose }}
    >
      <View className="mb-1 gap-4">{children}</View>
      <SubmitButton {...props} />
    </Sheet>
  );
}
