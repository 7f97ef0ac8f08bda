import type { Language } from './language';
import type { Category } from './roles';

/** Each role as a tile, a skill and a search word. */
export const ROLE_NAMES: Record<Category, Record<Language, string>> = {
  helper: { en: 'Helper', hi: 'हेल्पर' },
  delivery: { en: 'Delivery', hi: 'डिलीवरी' },
  driver: { en: 'Driver', hi: 'ड्राइवर' },
  cleaning: { en: 'Cleaning', hi: 'सफ़ाई' },
  cooking: { en: 'Cooking', hi: 'खाना बनाना' },
  security_guard: { en: 'Security guard', hi: 'गार्ड' },
  construction: { en: 'Construction', hi: 'मिस्त्री-मज़दूर' },
  warehouse: { en: 'Warehouse', hi: 'गोदाम' },
  factory: { en: 'Factory', hi: 'फ़ैक्टरी' },
  shop_work: { en: 'Shop work', hi: 'दुकान का काम' },
  office_work: { en: 'Office work', hi: 'ऑफ़िस का काम' },
  other: { en: 'Other', hi: 'अन्य' },
};
