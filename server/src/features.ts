import { accountRoutes } from './account/routes';
import { alertRoutes } from './alerts/routes';
import { authRoutes } from './auth/routes';
import { availabilityRoutes } from './availability/routes';
import { favouriteRoutes } from './favourites/routes';
import { installerRoutes } from './installers/routes';
import { pageRoutes } from './pages/routes';
import { photoRoutes } from './photos/routes';
import { publishingRoutes } from './publishing/routes';
import { realtimeRoutes } from './realtime/routes';
import { requestRoutes } from './requests/routes';
import { reviewRoutes } from './reviews/routes';
import { searchRoutes } from './search/routes';
import { statusRoutes } from './status/routes';

export const FEATURES = [
  accountRoutes,
  alertRoutes,
  authRoutes,
  availabilityRoutes,
  favouriteRoutes,
  installerRoutes,
  pageRoutes,
  photoRoutes,
  publishingRoutes,
  realtimeRoutes,
  requestRoutes,
  reviewRoutes,
  searchRoutes,
  statusRoutes,
];
