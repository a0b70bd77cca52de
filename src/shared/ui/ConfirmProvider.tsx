import { type PropsWithChildren, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { createRequiredContext } from '@/shared/createRequiredContext';
import { Button } from './Button';
import { Text } from './Text';
import { ThemeRoot } from './theme/ThemeRoot';

type Question = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

type OpenQuestion = Question & { resolve: (isConfirmed: boolean) => void };

/** `useConfirm()` gives a function that shows a dialog and resolves to the answer. */
const [ConfirmContextProvider, useConfirm] =
  createRequiredContext<(question: Question) => Promise<boolean>>('Confirm');

export { useConfirm };

export function useConfirmDiscard() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('common.discardForm.title'),
      message: t('common.discardForm.message'),
      confirmLabel: t('common.discardForm.confirm'),
      cancelLabel: t('common.discardForm.cancel'),
      isDestructive: true,
    });
}

export function ConfirmProvider({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const [question, setQuestion] = useState<OpenQuestion | null>(null);
  const confirm = useCallback(
    (asked: Question) =>
      new Promise<boolean>(resolve => setQuestion({ ...asked, resolve })),
    [],
  );

  function answerQuestion(isConfirmed: boolean) {
    setQuestion(null);
    question?.resolve(isConfirmed);
  }

  return (
    <ConfirmContextProvider value={confirm}>
      {children}
      {question && (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          // On iOS, a fade would still be running when the answer closes the modal form below.
          animationType="none"
          aria-label={question.title}
          onRequestClose={() => answerQuestion(false)}
        >
          <ThemeRoot>
            <View className="flex-1 justify-center bg-scrim/50 p-7">
              <View
                role="alertdialog"
                aria-label={question.title}
                className="gap-2 rounded-3xl bg-card p-5"
              >
                <Text variant="heading" role="heading">
                  {question.title}
                </Text>
                <Text color="muted-foreground" className="mb-3">
                  {question.message}
                </Text>
                <Button
                  label={question.confirmLabel}
                  variant={question.isDestructive ? 'destructive' : 'primary'}
                  onPress={() => answerQuestion(true)}
                />
                <Button
                  label={question.cancelLabel ?? t('common.cancel')}
                  variant="secondary"
                  onPress={() => answerQuestion(false)}
                />
              </View>
            </View>
          </ThemeRoot>
        </Modal>
      )}
    </ConfirmContextProvider>
  );
}
