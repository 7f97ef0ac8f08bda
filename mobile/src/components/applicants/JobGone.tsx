import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { useText } from '@/hooks/useText';

export function JobGone(): ReactElement {
  const t = useText();
  return (
    <EmptyState icon="briefcase-outline" title={t('applicants.jobGone')} hint={t('applicants.jobGoneHint')} />
  );
}
