export const ro = {
  category: {
    thermal: 'Termice',
    sanitary: 'Sanitare',
    ventilation: 'Ventilație',
    water: 'Apă',
    electrical: 'Electrice',
    renewable: 'Energie regenerabilă',
    post_install_repair: 'Reparații după instalare',
  },
  alertType: {
    new_request_nearby: 'Cerere nouă în zona ta',
    new_application: 'Ai primit o ofertă',
    application_accepted: 'Oferta ta a fost acceptată',
    application_rejected: 'Oferta ta nu a fost aleasă',
    request_cancelled: 'Cererea a fost anulată',
    request_updated: 'Cererea a fost modificată',
    request_expired: 'Cererea ta a expirat',
    review_received: 'Ai primit o recenzie',
  },
  erasedRequest: 'Cerere a unui cont șters',
  weekdays: ['Duminică', 'Luni', 'Marți', 'Miercuri', 'Joi', 'Vineri', 'Sâmbătă'],
};
