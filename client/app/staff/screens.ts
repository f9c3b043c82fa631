// One module, so that the web fetches the staff's side as one file.
export { ScanScreen } from './scan/scan';
export { StaffScreen } from './staff-tabs';
