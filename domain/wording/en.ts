import type { ro } from './ro';

export const en: typeof ro = {
  category: {
    thermal: 'Thermal',
    sanitary: 'Sanitary',
    ventilation: 'Ventilation',
    water: 'Water',
    electrical: 'Electrical',
    renewable: 'Renewable Energy',
    post_install_repair: 'Repairs after installation',
  },
  alertType: {
    new_request_nearby: 'New request near you',
    new_application: 'An installer applied',
    application_accepted: 'Your application was accepted',
    application_rejected: 'Your application was not chosen',
    request_cancelled: 'The request was cancelled',
    request_updated: 'The request was changed',
    request_expired: 'The request expired',
    application_updated: 'An installer changed their offer',
    no_offers_yet: 'No offers yet',
    installer_backed_out: 'The installer cannot come',
    window_ended: 'Was the job done?',
    review_received: 'You received a review',
  },
  erasedRequest: 'Request of a deleted account',
  weekdays: {
    0: 'Sunday',
    1: 'Monday',
    2: 'Tuesday',
    3: 'Wednesday',
    4: 'Thursday',
    5: 'Friday',
    6: 'Saturday',
  },
};
