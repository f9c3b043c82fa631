import {
  familyMemberChange,
  newFamilyMember,
} from '@venue-booking/core/schemas';

import {
  addFamilyMember,
  changeFamilyMember,
  listFamily,
  removeFamilyMember,
} from '../services/family';
import { route } from './route';

export const familyRoutes = [
  route('GET /me/family', {
    summary: 'All family members',
    access: 'user',
    handle: listFamily,
  }),
  route('POST /me/family', {
    summary: 'Add a family member',
    access: 'user',
    status: 201,
    body: newFamilyMember,
    handle: (context, { body }) => addFamilyMember(context, body),
  }),
  route('PATCH /me/family/:id', {
    summary: 'Change a family member',
    access: 'user',
    body: familyMemberChange,
    handle: (context, { params, body }) =>
      changeFamilyMember(context, params.id, body),
  }),
  route('DELETE /me/family/:id', {
    summary: 'Remove a family member',
    access: 'user',
    status: 204,
    handle: (context, { params }) => removeFamilyMember(context, params.id),
  }),
];
