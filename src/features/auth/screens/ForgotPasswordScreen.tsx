import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  emailSchema,
  FormEmailField,
  SubmitButton,
  useZodForm,
} from '@/shared/forms';
import { api } from '@/shared/infrastructure/api';
import { type ScreenProps, useStackNavigation } from '@/shared/navigation';
import { AuthLayout } from '../components/AuthLayout';

const resetCodeSchema = z.object({ email: emailSchema });

export function ForgotPasswordScreen({ route }: ScreenProps<'ForgotPassword'>) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const controller = useZodForm(resetCodeSchema, route.params, async body => {
    await api.post('/auth/reset-code', { body });
    navigation.navigate('ResetPassword', body);
  });

  return (
    <AuthLayout
      title={t('auth.forgot.title')}
      message={t('auth.forgot.message')}
    >
      <FormEmailField
        form={controller.form}
        name="email"
        label={t('auth.email')}
        enterKeyHint="send"
        onSubmitEditing={controller.submit}
      />
      <SubmitButton
        controller={controller}
        submitLabel={t('auth.forgot.submit')}
        needsConnection
      />
    </AuthLayout>
  );
}
