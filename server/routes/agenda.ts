import {
  agendaDaysQuery,
  agendaQuery,
  newBlock,
} from '@venue-booking/core/schemas';

import {
  blockTime,
  getAgenda,
  listAgendaDays,
  unblockTime,
} from '../services/agenda';
import { route } from './route';

export const agendaRoutes = [
  route('GET /staff/agenda', {
    summary: "A date's bookings and blocked time",
    access: 'staff',
    query: agendaQuery,
    handle: (context, { query }) => getAgenda(context, query.date),
  }),
  route('GET /staff/days', {
    summary: 'How many bookings start on each of a run of dates',
    access: 'staff',
    query: agendaDaysQuery,
    handle: (context, { query }) => listAgendaDays(context, query),
  }),
  route('POST /staff/blocks', {
    summary: 'Block time for one service, or for the whole venue',
    access: 'staff',
    status: 201,
    body: newBlock,
    handle: (context, { body }) => blockTime(context, body),
  }),
  route('DELETE /staff/blocks/:id', {
    summary: 'Free blocked time',
    access: 'staff',
    status: 204,
    handle: (context, { params }) => unblockTime(context, params.id),
  }),
];
