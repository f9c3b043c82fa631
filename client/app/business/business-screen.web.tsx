export { Website as BusinessScreen } from './website';
