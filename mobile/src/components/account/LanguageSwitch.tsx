import type { Language } from '@hiring/domain/language';
import type { ReactElement } from 'react';
import { Segments } from '@/components/ui/Segments';
import { useText } from '@/hooks/useText';

// Each in its own script, so that it can be found from the other.
const OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'hi', label: 'हिन्दी' },
] as const;

export function LanguageSwitch(props: {
  value: Language;
  onChange: (language: Language) => void;
}): ReactElement {
  const t = useText();
  return <Segments label={t('common.language')} options={OPTIONS} {...props} />;
}
