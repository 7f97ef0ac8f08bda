import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/components/ui/Icon';
import { colors, radius } from '@/constants/tokens';
import { useAccount, useChangeAccount } from '@/hooks/account/useAccount';
import { useOnline } from '@/hooks/device/useOnline';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useText } from '@/hooks/useText';
import { SettingsRow } from './SettingsRow';

interface Props {
  setting: 'notifyApplicants' | 'notifyMatches';
  icon: IconName;
}

/** The whole row is the switch. It moves at once, and back again if the change is not saved. */
export function PushToggle({ setting, icon }: Props): ReactElement {
  const t = useText();
  const online = useOnline();
  const showFailure = useFailureToast();
  const { data: account } = useAccount();
  const change = useChangeAccount();
  const on = (change.isPending ? change.variables : account)?.[setting] === true;
  const disabled = !online || !account;

  function set(value: boolean): void {
    change.mutate({ [setting]: value }, { onError: (failure) => showFailure(failure, () => set(value)) });
  }

  return (
    <SettingsRow
      role="switch"
      aria-checked={on}
      icon={icon}
      label={t(`settings.${setting}`)}
      disabled={disabled}
      onPress={() => set(!on)}
      end={
        <View style={[styles.track, on && styles.on, disabled && styles.disabled]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: radius.round, backgroundColor: colors.fieldBorder },
  on: { alignItems: 'flex-end', backgroundColor: colors.navy },
  disabled: { opacity: 0.4 },
  thumb: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: colors.card },
});
