import { Button, type ButtonProps, useConfirm } from '@/shared/ui';
import { useContractMutation } from '../hooks/useContractMutation';

type Props = Pick<ButtonProps, 'label' | 'variant'> & {
  question: Parameters<ReturnType<typeof useConfirm>>[0];
  sendRequest: () => Promise<unknown>;
  successMessage: string;
  onDone?: () => void;
};

/** Cancels or reverses something, after asking. */
export function UndoButton({
  question,
  sendRequest,
  successMessage,
  onDone,
  ...button
}: Props) {
  const confirm = useConfirm();
  const mutation = useContractMutation(sendRequest, successMessage);

  async function confirmAndSend() {
    if (await confirm({ ...question, isDestructive: true })) {
      mutation.mutate(undefined, { onSuccess: onDone });
    }
  }

  return (
    <Button
      {...button}
      needsConnection
      isLoading={mutation.isPending}
      onPress={confirmAndSend}
    />
  );
}
