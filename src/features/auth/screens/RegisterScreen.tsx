import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  allowEmpty,
  createRequiredTextSchema,
  emailSchema,
  FormChoiceField,
  FormEmailField,
  FormPasswordField,
  FormTextField,
  newPasswordSchema,
  SubmitButton,
  useZodForm,
} from '@/shared/forms';
import { api } from '@/shared/infrastructure/api';
import { useSession } from '@/shared/infrastructure/session';
import { type ScreenProps, useStackNavigation } from '@/shared/navigation';
import { AuthLayout } from '../components/AuthLayout';
import { FooterLink } from '../components/FooterLink';

const ROLES = ['contractor', 'client'] as const;

const registrationSchema = z.object({
  role: z.enum(ROLES),
  name: createRequiredTextSchema(),
  companyName: allowEmpty(createRequiredTextSchema()),
  email: emailSchema,
  password: newPasswordSchema,
});

export function RegisterScreen({ route }: ScreenProps<'Register'>) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { startSession } = useSession();
  const invite = route.params?.invite;
  const controller = useZodForm(
    registrationSchema,
    {
      role: invite ? 'client' : 'contractor',
      name: '',
      companyName: '',
      email: '',
      password: '',
    },
    async values => {
      const body = { ...values, inviteCode: invite?.code };
      await startSession(await api.post('/auth/register', { body }));
    },
  );
  const { form } = controller;
  const isContractor =
    useWatch({ control: form.control, name: 'role' }) === 'contractor';

  return (
    <AuthLayout
      title={t('auth.register.title')}
      message={
        invite
          ? t('auth.invite.invitation', invite)
          : t('auth.register.message')
      }
      footer={
        <FooterLink
          question={t('auth.register.haveAccount')}
          label={t('auth.signIn.submit')}
          onPress={() =>
            invite
              ? navigation.navigate('InvitedSignIn', { invite })
              : navigation.popToTop()
          }
        />
      }
    >
      {!invite && (
        <FormChoiceField
          form={form}
          name="role"
          label={t('auth.register.role')}
          options={ROLES.map(value => ({
            value,
            label: t(`auth.register.roles.${value}`),
          }))}
        />
      )}
      <FormTextField
        form={form}
        name="name"
        label={t('auth.register.name')}
        autoComplete="name"
        autoCapitalize="words"
        nextField={isContractor ? 'companyName' : 'email'}
      />
      {isContractor && (
        <FormTextField
          form={form}
          name="companyName"
          label={t('auth.register.companyName')}
          isOptional
          autoComplete="organization"
          autoCapitalize="words"
          nextField="email"
        />
      )}
      <FormEmailField
        form={form}
        name="email"
        label={t('auth.email')}
        nextField="password"
      />
      <FormPasswordField
        form={form}
        name="password"
        label={t('auth.password')}
        hint={t('auth.passwordHint')}
        autoComplete="new-password"
        onSubmitEditing={controller.submit}
      />
      <SubmitButton
        controller={controller}
        submitLabel={t('auth.register.submit')}
        needsConnection
      />
    </AuthLayout>
  );
}
