import { LIMITS } from '@hiring/domain/limits';
import { formatMobile } from '@hiring/domain/phone';
import { codeDigits } from '@hiring/domain/sign-in-code';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import type { SignIn } from '@/hooks/account/useSignIn';
import { useText } from '@/hooks/useText';
import { CodeBoxes } from './CodeBoxes';

interface Props {
  signIn: SignIn;
  phone: string;
  resendAt: number;
  error?: string;
}

export function CodeStep({ signIn, phone, resendAt, error }: Props): ReactElement {
  const t = useText();
  const [code, setCode] = useState('');
  const [now, setNow] = useState(Date.now);
  const seconds = Math.ceil((resendAt - now) / 1000);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  function type(typed: string): void {
    // A code that is pasted or autofilled lands after whatever was typed so far.
    const digits = codeDigits(typed);
    const isPasted = digits.length - code.length >= LIMITS.codeLength;
    const next = (isPasted ? digits.slice(code.length) : digits).slice(0, LIMITS.codeLength);
    if (signIn.busy || next === code) return;
    setCode(next);
    signIn.clearError();
    if (next.length === LIMITS.codeLength) signIn.checkCode(next, () => setCode(''));
  }

  return (
    <>
      <View>
        <Text role="heading" variant="heading">
          {t('account.enterCode')}
        </Text>
        <Text color="secondary">{t('account.codeSentTo', { phone: formatMobile(phone) })}</Text>
      </View>
      <Field label={t('account.code')} aside={signIn.busy ? t('account.checking') : undefined} error={error}>
        <CodeBoxes code={code} invalid={error !== undefined} onChange={type} />
      </Field>
      <View style={[layout.wrap, layout.spread]}>
        <Button compact variant="link" label={t('account.changeNumber')} onPress={signIn.changeNumber} />
        <Button
          compact
          variant="link"
          disabled={seconds > 0}
          label={seconds > 0 ? t('account.resendIn', { seconds }) : t('account.resend')}
          onPress={() => signIn.sendCode(phone)}
        />
      </View>
    </>
  );
}
