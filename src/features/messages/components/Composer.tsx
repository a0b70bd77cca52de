import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BottomBar, IconButton, Input, Text } from '@/shared/ui';
import { MAX_MESSAGE_LENGTH, useComposer } from '../hooks/useComposer';

const styles = StyleSheet.create({
  input: { minHeight: 46, maxHeight: 132, lineHeight: 21 },
});

export function Composer({ projectId }: { projectId: string }) {
  const { t } = useTranslation();
  const composer = useComposer(projectId);
  return (
    <BottomBar>
      {composer.isTooLong && (
        <Text variant="caption" color="destructive" role="alert">
          {t('common.validation.tooLong', { limit: MAX_MESSAGE_LENGTH })}
        </Text>
      )}
      <View className="flex-row items-end gap-2">
        <View className="flex-1">
          <Input
            multiline
            aria-label={t('messages.field')}
            placeholder={t('messages.placeholder')}
            value={composer.text}
            onChangeText={composer.setText}
            hasError={composer.isTooLong}
            style={styles.input}
          />
        </View>
        <IconButton
          icon={SendHorizontal}
          label={t('messages.send')}
          variant="primary"
          className="mb-0.5"
          isDisabled={!composer.canSend}
          onPress={composer.sendMessage}
        />
      </View>
    </BottomBar>
  );
}
