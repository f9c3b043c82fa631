import { profileChange } from '@venue-booking/core/schemas';

import { deleteAccount, deletionOf } from '../services/account-deletion';
import { changeProfile, userView } from '../services/profile';
import { route } from './route';

export const meRoutes = [
  route('GET /me', {
    summary: 'The signed-in user',
    access: 'user',
    handle: ({ user }) => userView(user),
  }),
  route('PATCH /me', {
    summary: 'Change the name, language or notification toggle',
    access: 'user',
    body: profileChange,
    handle: (context, { body }) => changeProfile(context, body),
  }),
  route('DELETE /me', {
    summary: 'Delete the account, cancelling its future bookings',
    access: 'user',
    status: 204,
    handle: deleteAccount,
  }),
  route('GET /users/:id/deletion', {
    summary: 'Whether an account has been deleted',
    access: 'public',
    handle: (context, { params }) => deletionOf(context, params.id),
  }),
];
