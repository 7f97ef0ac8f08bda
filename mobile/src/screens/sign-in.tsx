import { useState, type ReactElement } from 'react';
import { Image, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LanguageSwitch } from '@/components/account/LanguageSwitch';
import { CodeStep } from '@/components/sign-in/CodeStep';
import { NumberStep } from '@/components/sign-in/NumberStep';
import { layout } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { colors, radius, space } from '@/constants/tokens';
import { useSignIn } from '@/hooks/account/useSignIn';
import { useLanguage, useText } from '@/hooks/useText';
import { chooseLanguage } from '@/state/preferences';
import mark from '../../assets/mark.png';

export function SignInScreen(): ReactElement {
  const t = useText();
  const language = useLanguage();
  const { top, bottom } = useSafeAreaInsets();
  const signIn = useSignIn();
  const [typed, setTyped] = useState('');
  const { sent, error } = signIn;
  const fieldError = error?.retry ? undefined : error?.message;

  return (
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ paddingBottom: bottom }}>
        <View style={[styles.band, { paddingTop: top + space.xxl }]}>
          <Image aria-hidden source={mark} style={styles.mark} />
          <Text role="heading" aria-level={1} variant="display" color="navy" centered>
            {t('common.appName')}
          </Text>
          <Text color="secondary" centered>
            {t('account.tagline')}
          </Text>
        </View>
        <View style={layout.form}>
          <View style={[layout.card, styles.card]}>
            {sent ? (
              <CodeStep key={sent.resendAt} signIn={signIn} {...sent} error={fieldError} />
            ) : (
              <NumberStep signIn={signIn} typed={typed} onType={setTyped} error={fieldError} />
            )}
            {error?.retry && (
              <Notice
                tone="bad"
                message={error.message}
                action={{ label: t('common.retry'), onPress: error.retry }}
              />
            )}
          </View>
          <LanguageSwitch value={language} onChange={chooseLanguage} />
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  band: {
    alignItems: 'center',
    gap: space.xs,
    padding: space.xxl,
    borderBottomLeftRadius: radius.xxl,
    borderBottomRightRadius: radius.xxl,
    backgroundColor: colors.tint,
  },
  mark: { width: 64, height: 64, marginBottom: space.sm, borderRadius: radius.lg },
  card: { gap: space.lg, borderWidth: 1, borderColor: colors.hairline },
});
