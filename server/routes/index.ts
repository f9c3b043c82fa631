import { authRoutes } from './auth';
import { businessRoutes } from './business';
import { meRoutes } from './me';
import { openApiDocument } from './openapi';
import { photoRoutes } from './photos';
import { type Route, route } from './route';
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
  ...businessRoutes,
  ...teamRoutes,
  ...systemRoutes,
  route('GET /openapi.json', {
    summary: 'This API, described from the schemas that validate its requests',
    access: 'public',
    handle: () => (document ??= openApiDocument(ROUTES)),
  }),
];
