import type * as tr from '../tr';

export const socialSignIn: typeof tr.socialSignIn = {
  apple: 'Continue with Apple',
  google: 'Continue with Google',
  signingIn: 'Signing you in',
  promptFailed: 'The sign-in page did not open',
  useEmail: 'Continue with e-mail',
  failure: {
    title: 'Sign-in did not finish',
    message: 'Go back and try again, or sign in with an e-mail code.',
  },
  emailUnverified: {
    title: 'Your e-mail address is not verified',
    message: 'The account you chose has no verified address. Sign in with an e-mail code.',
  },
};
