import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import {
  emailSchema,
  FormEmailField,
  FormPasswordField,
  passwordSchema,
  SubmitButton,
  useZodForm,
} from '@/shared/forms';
import { api, type Schemas } from '@/shared/infrastructure/api';
import { useStackNavigation } from '@/shared/navigation';
import { Button } from '@/shared/ui';

const signInSchema = z.object({ email: emailSchema, password: passwordSchema });

type Props = {
  onSignedIn: (session: Schemas['SessionResponse']) => Promise<void>;
};

export function SignInForm({ onSignedIn }: Props) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const controller = useZodForm(
    signInSchema,
    { email: '', password: '' },
    async body => onSignedIn(await api.post('/auth/login', { body })),
  );
  const { form } = controller;

  return (
    <>
      <FormEmailField
        form={form}
        name="email"
        label={t('auth.email')}
        placeholder={t('auth.emailPlaceholder')}
        autoComplete="username"
        nextField="password"
      />
      <View className="-mb-3">
        <FormPasswordField
          form={form}
          name="password"
          label={t('auth.password')}
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={controller.submit}
        />
        <Button
          variant="link"
          label={t('auth.signIn.forgotPassword')}
          onPress={() =>
            navigation.navigate('ForgotPassword', {
              email: form.getValues('email'),
            })
          }
          className="mt-1 self-end"
        />
      </View>
      <SubmitButton
        controller={controller}
        submitLabel={t('auth.signIn.submit')}
        needsConnection
      />
    </>
  );
}
