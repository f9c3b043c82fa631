import {
  callNext,
  getConsole,
  getQueue,
  giveNumber,
  leaveQueue,
  listHeldNumbers,
  takeNumber,
} from '../services/queue';
import { route } from './route';

export const queueRoutes = [
  route('GET /queue/:venueId', {
    summary: "A venue's queue, with the caller's place in it",
    access: 'public',
    handle: (context, { params }) => getQueue(context, params.venueId),
  }),
  route('POST /queue/:venueId/take', {
    summary: 'Take the next number',
    access: 'user',
    status: 201,
    handle: (context, { params }) => takeNumber(context, params.venueId),
  }),
  route('POST /queue/:venueId/leave', {
    summary: 'Give up a number',
    access: 'user',
    handle: (context, { params }) => leaveQueue(context, params.venueId),
  }),
  route('GET /me/queue', {
    summary: 'The waiting and called numbers that the user holds',
    access: 'user',
    handle: listHeldNumbers,
  }),
  route('GET /staff/queue', {
    summary: 'Who is at the desk, who is called, and how many wait',
    access: 'staff',
    handle: getConsole,
  }),
  route('POST /staff/queue/call-next', {
    summary: 'Finish with the number at the desk, and call the next two',
    access: 'staff',
    handle: callNext,
  }),
  route('POST /staff/queue/give', {
    summary: 'Give the next number to someone without the app',
    access: 'staff',
    status: 201,
    handle: giveNumber,
  }),
];
