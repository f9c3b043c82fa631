export const auth = {
  title: 'Sign in',
  reasons: {
    book: 'Sign in to send your request, so the venue can answer you.',
    queue: 'Sign in to take a number and follow your turn.',
    bookings: 'Sign in to see your bookings and tickets.',
    account: 'One code by text, and no password to remember.',
    staff: 'Sign in with the number that your venue knows you by.',
    business: 'Sign in with your mobile number to manage your venue.',
    expired:
      'Your session has ended. Sign in again to carry on where you were.',
  },
  phone: 'Mobile number',
  phoneHint:
    'We will text you a 6-digit code. Add the country code for a number abroad.',
  sendCode: 'Send code',
  haveCode: 'I already have a code',
  codeTitle: 'Enter the code',
  codeSentTo: 'We texted a 6-digit code to %{phone}',
  code: 'Verification code',
  verify: 'Sign in',
  resend: 'Send a new code',
  resendIn: 'Send a new code in %{time}',
  resent: 'A new code is on its way',
  changeNumber: 'Change number',
} as const;
