import { formatMobile } from '@hiring/domain/phone';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { LanguageSwitch } from '@/components/account/LanguageSwitch';
import { Screen } from '@/components/frame/Screen';
import { DeleteAccount } from '@/components/settings/DeleteAccount';
import { PushSettings } from '@/components/settings/PushSettings';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { SettingsRow } from '@/components/settings/SettingsRow';
import { Confirm } from '@/components/ui/Confirm';
import { Header } from '@/components/ui/Header';
import { layout } from '@/components/ui/layout';
import { FailureNotice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/account/useAccount';
import { useSignOut } from '@/hooks/account/useLeave';
import { useLanguage, useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/routes';
import { chooseLanguage } from '@/state/preferences';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const t = useText();
  const language = useLanguage();
  const { data: account, error, refetch } = useAccount();
  const signOut = useSignOut();
  const [asking, setAsking] = useState<'signOut' | 'delete' | null>(null);
  const close = (): void => setAsking(null);

  return (
    <Screen header={<Header title={t('settings.title')} />}>
      <ScrollView contentContainerStyle={layout.form}>
        {!account && <FailureNotice failure={error} onRetry={() => void refetch()} />}
        <SettingsGroup caption={t('settings.profile')}>
          <SettingsRow
            icon="person-outline"
            label={t('settings.editProfile')}
            detail={account && `${account.name}\n${formatMobile(account.phone)}`}
            onPress={() => navigation.navigate('EditProfile')}
          />
        </SettingsGroup>
        <PushSettings />
        <SettingsGroup caption={t('common.language')}>
          <LanguageSwitch value={language} onChange={chooseLanguage} />
        </SettingsGroup>
        <SettingsGroup caption={t('settings.account')}>
          <SettingsRow
            icon="log-out-outline"
            label={t('settings.signOut')}
            onPress={() => setAsking('signOut')}
          />
          <SettingsRow
            danger
            icon="trash-outline"
            label={t('settings.deleteAccount')}
            onPress={() => setAsking('delete')}
          />
        </SettingsGroup>
        <SettingsGroup caption={t('settings.yourData')}>
          <View style={layout.list}>
            <Text color="secondary">{t('settings.dataKept')}</Text>
            <Text color="secondary">{t('settings.dataSeen')}</Text>
          </View>
        </SettingsGroup>
        <Text variant="small" color="secondary" centered>
          {t('settings.cityCredit')}
        </Text>
      </ScrollView>
      {asking === 'signOut' && (
        <Confirm
          icon="log-out-outline"
          title={t('settings.signOutTitle')}
          message={t('settings.signOutHint')}
          confirmLabel={t('settings.signOut')}
          onConfirm={signOut}
          onCancel={close}
        />
      )}
      {asking === 'delete' && <DeleteAccount onClose={close} />}
    </Screen>
  );
}
