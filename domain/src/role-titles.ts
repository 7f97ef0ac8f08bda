import type { Language } from './language';
import type { Category } from './roles';

/** The job title that each listed role suggests. */
export const ROLE_TITLES: Record<Exclude<Category, 'other'>, Record<Language, string>> = {
  helper: { en: 'Helper', hi: 'हेल्पर' },
  delivery: { en: 'Delivery rider', hi: 'डिलीवरी राइडर' },
  driver: { en: 'Driver', hi: 'ड्राइवर' },
  cleaning: { en: 'Cleaner', hi: 'सफ़ाई कर्मचारी' },
  cooking: { en: 'Cook', hi: 'रसोइया' },
  security_guard: { en: 'Security guard', hi: 'सिक्योरिटी गार्ड' },
  construction: { en: 'Construction worker', hi: 'मिस्त्री-मज़दूर' },
  warehouse: { en: 'Warehouse worker', hi: 'गोदाम कर्मचारी' },
  factory: { en: 'Factory worker', hi: 'फ़ैक्टरी कर्मचारी' },
  shop_work: { en: 'Shop assistant', hi: 'दुकान सहायक' },
  office_work: { en: 'Office assistant', hi: 'ऑफ़िस सहायक' },
};
