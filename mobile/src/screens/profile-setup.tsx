import type { ReactElement } from 'react';
import { ProfileForm } from '@/components/account/ProfileForm';
import { Header } from '@/components/ui/Header';
import { useText } from '@/hooks/useText';

export function ProfileSetupScreen(): ReactElement {
  const t = useText();
  return (
    <ProfileForm
      header={<Header title={t('account.setupTitle')} subtitle={t('account.setupHint')} onBack={null} />}
      initial={{ name: '', type: 'business', businessName: null, city: '' }}
    />
  );
}
