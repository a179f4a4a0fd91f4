import type { BusinessMode } from '@/domain/business-mode';

export const TERMS_ARTICLE_ID = 'noise-terms';

/** The article that each business mode's field tip opens. */
export const TIP_ARTICLE_IDS: Record<BusinessMode, string> = {
  construction: 'power-tool',
  manufacturing: TERMS_ARTICLE_ID,
  hvac: 'room-rating',
  facility: 'room-rating',
  maintenance: 'plant-room',
  general: 'phone-limits',
};
