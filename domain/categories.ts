export const CATEGORIES = [
  'thermal',
  'sanitary',
  'ventilation',
  'water',
  'electrical',
  'renewable',
  'post_install_repair',
] as const;

export type Category = (typeof CATEGORIES)[number];
