import { agendaRoutes } from './agenda';
import { authRoutes } from './auth';
import { bookingRoutes } from './bookings';
import { businessRoutes } from './business';
import { familyRoutes } from './family';
import { meRoutes } from './me';
import { notificationRoutes } from './notifications';
import { openApiDocument } from './openapi';
import { photoRoutes } from './photos';
import { queueRoutes } from './queue';
import { reviewRoutes } from './reviews';
import { type Route, route } from './route';
import { staffRoutes } from './staff';
import { systemRoutes } from './system';
import { teamRoutes } from './team';
import { venueRoutes } from './venues';

let document: object | undefined;

/** Every route under `/api`. */
export const ROUTES: readonly Route[] = [
  ...venueRoutes,
  ...photoRoutes,
  ...authRoutes,
  ...meRoutes,
  ...familyRoutes,
  ...bookingRoutes,
  ...notificationRoutes,
  ...staffRoutes,
  ...agendaRoutes,
  ...queueRoutes,
  ...reviewRoutes,
  ...businessRoutes,
  ...teamRoutes,
  ...systemRoutes,
  route('GET /openapi.json', {
    summary: 'This API, described from the schemas that validate its requests',
    access: 'public',
    handle: () => (document ??= openApiDocument(ROUTES)),
  }),
];
