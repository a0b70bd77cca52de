import type { Scene } from './Scene';

export const authScenes: Scene[] = [
  { name: 'auth-sign-in', account: null, open: async () => {} },
  {
    name: 'auth-sign-in-refused',
    account: null,
    async open(phone) {
      await phone.fillField(
        phone.t('auth.email'),
        `${Date.now()}@plomada.example`,
      );
      await phone.fillField(phone.t('auth.password'), 'wrong');
      await phone.tapButton(phone.t('auth.signIn.submit'));
      await phone.page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'auth-register',
    account: null,
    open: phone => phone.tapButton(phone.t('auth.signIn.register')),
  },
  {
    name: 'auth-invite-code',
    account: null,
    open: phone => phone.tapButton(phone.t('auth.signIn.haveCode')),
  },
  {
    name: 'auth-forgot-password',
    account: null,
    open: phone => phone.tapButton(phone.t('auth.signIn.forgotPassword')),
  },
  {
    name: 'auth-reset-password',
    account: null,
    async open(phone) {
      await phone.tapButton(phone.t('auth.signIn.forgotPassword'));
      await phone.fillField(
        phone.t('auth.email'),
        `${Date.now()}@plomada.example`,
      );
      await phone.tapButton(phone.t('auth.forgot.submit'));
      await phone.getText(phone.t('auth.reset.title')).waitFor();
    },
  },
];
