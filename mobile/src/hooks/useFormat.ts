import { formatIn, type Format } from '@/locales/format';
import { useLanguage } from './useText';

export function useFormat(): Format {
  return formatIn(useLanguage());
}
