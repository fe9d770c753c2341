export const auth = {
  headline: 'Every great meal,\npinned to your map',
  tagline: 'Find food across Korea, Japan and Southeast Asia in your language.',
  email: {
    label: 'Email',
    placeholder: 'you@example.com',
    hint: 'We’ll email you a 6-digit code. No password needed.',
    invalid: 'Enter a valid email address.',
    submit: 'Continue with email',
  },
  code: {
    title: 'Check your email',
    message: 'Enter the code we sent to {{email}}. It works for 10 minutes.',
    label: '6-digit code',
    paste: 'Paste code',
    nothingToPaste: 'Copy the code from the email first.',
    resend: 'Send a new code',
    resendIn: 'New code in {{seconds}} s',
    resent: 'We sent a new code.',
    submit: 'Sign in',
  },
};
