import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layout } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { usePushPermission } from '@/hooks/push/usePushPermission';
import { useText } from '@/hooks/useText';
import { PushToggle } from './PushToggle';
import { SettingsGroup } from './SettingsGroup';

export function PushSettings(): ReactElement {
  const t = useText();
  const { permission, turnOn } = usePushPermission();
  return (
    <View style={layout.stack}>
      <SettingsGroup caption={t('notifications.title')}>
        <PushToggle setting="notifyApplicants" icon="person-add-outline" />
        <PushToggle setting="notifyMatches" icon="sparkles-outline" />
      </SettingsGroup>
      {permission && permission !== 'granted' && (
        <Notice
          tone="warn"
          message={t('notifications.off')}
          action={{
            label: t(permission === 'blocked' ? 'notifications.openPhoneSettings' : 'notifications.turnOn'),
            onPress: turnOn,
          }}
        />
      )}
    </View>
  );
}
