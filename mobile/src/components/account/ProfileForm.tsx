import { problemText } from '@hiring/domain/messages';
import { profile, type Profile } from '@hiring/domain/schemas/account';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { ScrollView } from 'react-native';
import { Screen } from '@/components/frame/Screen';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { layout } from '@/components/ui/layout';
import { FailureNotice } from '@/components/ui/Notice';
import { Segments } from '@/components/ui/Segments';
import { TextField } from '@/components/ui/TextField';
import { useChangeAccount } from '@/hooks/account/useAccount';
import { useLanguage, useText } from '@/hooks/useText';
import { CityField } from './CityField';
import { DiscardGuard } from './DiscardGuard';

interface Props {
  header: ReactNode;
  initial: Profile;
  onSaved?: () => void;
}

const TYPES = ['business', 'household'] as const;

export function ProfileForm({ header, initial, onSaved }: Props): ReactElement {
  const t = useText();
  const language = useLanguage();
  const change = useChangeAccount();
  const { control, handleSubmit, formState } = useForm<Profile>({
    defaultValues: initial,
    resolver: standardSchemaResolver(profile),
  });
  const isBusiness = useWatch({ control, name: 'type' }) === 'business';

  const save = handleSubmit((values) =>
    change.mutate({ ...values, businessName: isBusiness ? values.businessName : null }),
  );
  // After the render that lowers the guard, so that leaving asks nothing.
  const finish = useEffectEvent(() => onSaved?.());
  useEffect(() => {
    if (change.isSuccess) finish();
  }, [change.isSuccess]);
  const errorOf = (name: keyof Profile): string | undefined => {
    const problem = formState.errors[name]?.message;
    return problem ? problemText(problem, language) : change.error?.fields[name];
  };

  return (
    <Screen
      background="card"
      header={header}
      footer={
        <>
          <FailureNotice failure={change.error} onRetry={save} />
          <Button label={t('common.save')} busy={change.isPending} onPress={() => void save()} />
        </>
      }
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={layout.form}>
        <Controller
          control={control}
          name="name"
          render={({ field }) => (
            <TextField
              ref={field.ref}
              label={t('account.yourName')}
              autoComplete="name"
              autoCapitalize="words"
              value={field.value}
              onChangeText={field.onChange}
              error={errorOf('name')}
            />
          )}
        />
        <Controller
          control={control}
          name="type"
          render={({ field }) => (
            <Field label={t('account.hiringFor')}>
              <Segments
                label={t('account.hiringFor')}
                options={TYPES.map((value) => ({ value, label: t(`account.type.${value}`) }))}
                value={field.value}
                onChange={field.onChange}
              />
            </Field>
          )}
        />
        {isBusiness && (
          <Controller
            control={control}
            name="businessName"
            render={({ field }) => (
              <TextField
                optional
                ref={field.ref}
                label={t('account.businessName')}
                autoCapitalize="words"
                value={field.value ?? ''}
                onChangeText={field.onChange}
                error={errorOf('businessName')}
              />
            )}
          />
        )}
        <Controller
          control={control}
          name="city"
          render={({ field }) => (
            <CityField value={field.value} onChange={field.onChange} error={errorOf('city')} />
          )}
        />
      </ScrollView>
      {onSaved && <DiscardGuard unsaved={formState.isDirty && !change.isSuccess} />}
    </Screen>
  );
}
