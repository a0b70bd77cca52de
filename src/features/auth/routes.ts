import type { Schemas } from '@/shared/infrastructure/api';
import type { ScreenDefinition } from '@/shared/navigation';
import { ForgotPasswordScreen } from './screens/ForgotPasswordScreen';
import { InviteCodeScreen } from './screens/InviteCodeScreen';
import { InvitedSignInScreen } from './screens/InvitedSignInScreen';
import { RegisterScreen } from './screens/RegisterScreen';
import { ResetPasswordScreen } from './screens/ResetPasswordScreen';

export type CheckedInvite = Schemas['InvitedProjectResponse'] & {
  code: string;
};

declare module '@/shared/navigation' {
  interface StackRoutes {
    Register: { invite: CheckedInvite } | undefined;
    InvitedSignIn: { invite: CheckedInvite };
    InviteCode: { code: string } | undefined;
    ForgotPassword: { email: string };
    ResetPassword: { email: string };
  }
}

export const authScreens: ScreenDefinition[] = [
  { name: 'Register', component: RegisterScreen, audiences: ['signedOut'] },
  {
    name: 'InvitedSignIn',
    component: InvitedSignInScreen,
    audiences: ['signedOut'],
  },
  {
    name: 'InviteCode',
    component: InviteCodeScreen,
    audiences: ['signedOut', 'client'],
  },
  {
    name: 'ForgotPassword',
    component: ForgotPasswordScreen,
    audiences: ['signedOut'],
  },
  {
    name: 'ResetPassword',
    component: ResetPasswordScreen,
    audiences: ['signedOut'],
  },
];
