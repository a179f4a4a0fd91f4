export const BUSINESS_MODES = [
  'construction',
  'manufacturing',
  'hvac',
  'facility',
  'maintenance',
  'general',
] as const;
export type BusinessMode = (typeof BUSINESS_MODES)[number];
