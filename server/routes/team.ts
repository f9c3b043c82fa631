import { newInvitation } from '@venue-booking/core/schemas';

import {
  acceptInvitation,
  declineInvitation,
  getTeam,
  invite,
  listInvitations,
  removeColleague,
  withdrawInvitation,
} from '../services/team';
import { route } from './route';

export const teamRoutes = [
  route('GET /business/team', {
    summary:
      "The venue's staff, longest-serving first, and its open invitations",
    access: 'owner',
    handle: getTeam,
  }),
  route('POST /business/team/invitations', {
    summary: 'Invite a phone number to join the staff',
    access: 'owner',
    status: 201,
    body: newInvitation,
    handle: (context, { body }) => invite(context, body.phone),
  }),
  route('DELETE /business/team/invitations/:id', {
    summary: 'Withdraw an invitation',
    access: 'owner',
    status: 204,
    handle: (context, { params }) => withdrawInvitation(context, params.id),
  }),
  route('DELETE /business/team/members/:id', {
    summary: 'Remove a colleague, who loses access at once',
    access: 'owner',
    status: 204,
    handle: (context, { params }) => removeColleague(context, params.id),
  }),
  route('GET /me/invitations', {
    summary: "The invitations to the user's phone number",
    access: 'user',
    handle: listInvitations,
  }),
  route('POST /me/invitations/:id/accept', {
    summary: "Join a venue's staff",
    access: 'user',
    handle: (context, { params }) => acceptInvitation(context, params.id),
  }),
  route('DELETE /me/invitations/:id', {
    summary: 'Turn an invitation down',
    access: 'user',
    status: 204,
    handle: (context, { params }) => declineInvitation(context, params.id),
  }),
];
