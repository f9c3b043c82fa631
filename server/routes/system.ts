import { appConfig, checkHealth } from '../services/system';
import { route } from './route';

export const systemRoutes = [
  route('GET /health', {
    summary: 'Answers when the database does',
    access: 'public',
    handle: checkHealth,
  }),
  route('GET /config', {
    summary: "The operator's settings that the app needs",
    access: 'public',
    handle: appConfig,
  }),
];
