export const auth = {
  email: 'E-mail',
  emailPlaceholder: 'you@company.com',
  password: 'Password',
  passwordHint: 'At least 8 characters.',
  signIn: {
    tagline:
      'Quote on the spot, keep clients informed and know what every job earns.',
    submit: 'Sign in',
    forgotPassword: 'Forgot your password?',
    haveCode: 'I have an invite code',
    newHere: 'New here?',
    register: 'Create an account',
    expired:
      'Your session has ended. Sign in again to carry on; nothing you saved is lost.',
  },
  register: {
    title: 'Create your account',
    message: 'It takes less than a minute.',
    role: 'I am a',
    roles: {
      contractor: 'Contractor',
      client: 'Client',
    },
    name: 'Your name',
    companyName: 'Company name',
    submit: 'Create account',
    haveAccount: 'Already have an account?',
  },
  invite: {
    title: 'Enter your invite code',
    message:
      'Your contractor sent you 8 letters and numbers. They open your project on this phone.',
    code: 'Invite code',
    invitation: '{{companyName}} invites you to follow {{projectName}}.',
    needsClient: 'This invite is for a client account. Sign out to use it.',
  },
  forgot: {
    title: 'Reset your password',
    message: 'Enter your e-mail address and we will send you a code.',
    submit: 'Send code',
  },
  reset: {
    title: 'Check your e-mail',
    message:
      'If {{email}} has an account, a 6-digit code is on its way. It lasts 15 minutes.',
    code: 'Code',
    newPassword: 'New password',
    submit: 'Save and sign in',
    resend: 'Send a new code',
    resent: 'A new code is on its way',
  },
};
