import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProfileForm } from '@/components/account/ProfileForm';
import { Screen } from '@/components/frame/Screen';
import { Header } from '@/components/ui/Header';
import { layout } from '@/components/ui/layout';
import { Waiting } from '@/components/ui/Waiting';
import { useAccount } from '@/hooks/account/useAccount';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/routes';
import { showToast } from '@/state/toast';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactElement {
  const t = useText();
  const account = useAccount();
  const header = <Header title={t('settings.editProfile')} subtitle={t('account.setupHint')} />;
  if (!account.data)
    return (
      <Screen header={header}>
        <View style={layout.list}>
          <Waiting query={account} />
        </View>
      </Screen>
    );
  const { name, type, businessName, city } = account.data;
  return (
    <ProfileForm
      header={header}
      initial={{ name, type, businessName, city }}
      onSaved={() => {
        navigation.goBack();
        showToast(t('settings.profileSaved'));
      }}
    />
  );
}
