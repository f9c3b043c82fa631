import { codeRequest, codeVerification } from '@venue-booking/core/schemas';

import { signOut } from '../services/sessions';
import { requestCode, verifyCode } from '../services/sign-in';
import { route } from './route';

export const authRoutes = [
  route('POST /auth/otp/request', {
    summary: 'Text a sign-in code to a phone number',
    access: 'public',
    body: codeRequest,
    handle: (context, { body, address }) => requestCode(context, body, address),
  }),
  route('POST /auth/otp/verify', {
    summary: 'Trade a sign-in code for a session token',
    access: 'public',
    body: codeVerification,
    handle: (context, { body, address }) => verifyCode(context, body, address),
  }),
  route('POST /auth/sign-out', {
    summary: 'End this session',
    access: 'user',
    status: 204,
    handle: (context, { token }) => signOut(context, token),
  }),
];
