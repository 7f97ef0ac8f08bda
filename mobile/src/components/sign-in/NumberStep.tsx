import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { colors, radius, space } from '@/constants/tokens';
import type { SignIn } from '@/hooks/account/useSignIn';
import { useText } from '@/hooks/useText';

interface Props {
  signIn: SignIn;
  typed: string;
  onType: (typed: string) => void;
  error?: string;
}

export function NumberStep({ signIn, typed, onType, error }: Props): ReactElement {
  const t = useText();
  const send = (): void => signIn.sendCode(typed);
  return (
    <>
      <View>
        <Text role="heading" variant="heading">
          {t('account.signIn')}
        </Text>
        <Text color="secondary">{t('account.signInHint')}</Text>
      </View>
      <TextField
        label={t('account.mobileNumber')}
        inputMode="tel"
        autoComplete="tel"
        prefix={
          <View style={styles.prefix}>
            <Text variant="title" color="navy">
              +91
            </Text>
          </View>
        }
        value={typed}
        error={error}
        onSubmitEditing={send}
        onChangeText={(text) => {
          onType(text);
          signIn.clearError();
        }}
      />
      <Button label={t('account.sendCode')} busy={signIn.busy} onPress={send} />
    </>
  );
}

const styles = StyleSheet.create({
  prefix: { marginLeft: -space.sm, padding: space.sm, borderRadius: radius.sm, backgroundColor: colors.tint },
});
