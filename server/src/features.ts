import { accountRoutes } from './account/routes';
import { alertRoutes } from './alerts/routes';
import { authRoutes } from './auth/routes';
import { availabilityRoutes } from './availability/routes';
import { blockRoutes } from './blocks/routes';
import { consoleRoutes } from './console/routes';
import { favouriteRoutes } from './favourites/routes';
import { installerRoutes } from './installers/routes';
import { pageRoutes } from './pages/routes';
import { photoRoutes } from './photos/routes';
import { publishingRoutes } from './publishing/routes';
import { realtimeRoutes } from './realtime/routes';
import { reportRoutes } from './reports/routes';
import { requestRoutes } from './requests/routes';
import { reviewRoutes } from './reviews/routes';
import { searchRoutes } from './search/routes';
import { statusRoutes } from './status/routes';

export const FEATURES = [
  accountRoutes,
  alertRoutes,
  authRoutes,
  availabilityRoutes,
  blockRoutes,
  consoleRoutes,
  favouriteRoutes,
  installerRoutes,
  pageRoutes,
  photoRoutes,
  publishingRoutes,
  realtimeRoutes,
  reportRoutes,
  requestRoutes,
  reviewRoutes,
  searchRoutes,
  statusRoutes,
];
