/** Every bound that forms and the server both hold. Lengths count characters, not bytes. */
export const LIMITS = {
  title: 80,
  description: 2000,
  address: 200,
  name: 80,
  email: 254,
  applicationMessage: 500,
  reviewComment: 1000,
  priceRon: 1_000_000,
  password: { min: 8, max: 128 },
  /** For one purpose, to one address. */
  codesPerDay: 5,
  codeMinutes: 15,
  /** Longer than a day, so that a link is still good while no new one can be mailed. */
  resetLinkHours: 48,
  radiusKm: { min: 5, max: 100 },
  pinToCityKm: 50,
  windowDays: 30,
  rangesPerDay: 2,
  inactivePeriods: 10,
  /** A profile lapses after so many days without use, with so many days' notice. Also in `lapses_at`. */
  unusedDays: { withMail: 60, withoutMail: 14, notice: 7 },
  photosPerRequest: 6,
  photoEdgePx: 1600,
  photoBytes: 1_000_000,
  alertedInstallers: 20,
  /** How long a request may go without an application before its client is told. */
  silentMinutes: { urgent: 15, otherwise: 240 },
  /** The unread count stops here, so that it costs the same however many there are. */
  unreadCount: 1000,
  alertDays: 180,
  topRatedReviews: 3,
  reportDetails: 1000,
  blocks: 500,
  /** How long a decision of the operator's is kept, with its reports and notices. */
  decisionDays: 365,
  /** How long after its start a suspension is kept when no account is left under it. */
  suspensionDays: 3 * 365,
  page: { standard: 20, max: 100 },
} as const;
