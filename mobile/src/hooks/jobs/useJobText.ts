import { useLanguage } from '@/hooks/useText';
import { JobText } from '@/locales/job-text';

export function useJobText(): JobText {
  return new JobText(useLanguage());
}
