import { useMutation } from '@tanstack/react-query';
import { showToast } from '@/shared/ui';

type Write<Variables> = (variables: Variables) => Promise<unknown>;

function buildOptions<Variables>(
  mutationFn: Write<Variables>,
  successMessage: string,
) {
  return {
    mutationFn,
    meta: { changes: 'contracts' as const },
    onSuccess: () => showToast(successMessage),
  };
}

/** A write that is never queued. Whatever its outcome, the contract is fetched again. */
export function useContractMutation<Variables = void>(
  write: Write<Variables>,
  successMessage: string,
) {
  return useMutation(buildOptions(write, successMessage));
}

/** The same for a form, which shows a failure itself instead of in a toast. */
export function useContractSubmit<Variables>(
  write: Write<Variables>,
  successMessage: string,
) {
  return useMutation({
    ...buildOptions(write, successMessage),
    onError: undefined,
  }).mutateAsync;
}
