import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { layout } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { colors, space } from '@/constants/tokens';
import { useApplicantLanguages } from '@/hooks/applicants/applicant-queries';
import type { ViewState } from '@/hooks/applicants/useApplicantView';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { viewChoices } from './view-choices';

interface Props {
  jobId: string;
  state: ViewState;
  count: number | undefined;
  onClose: () => void;
}

export function NarrowSheet({ jobId, state, count, onClose }: Props): ReactElement {
  const t = useText();
  const format = useFormat();
  const groups = viewChoices(t, format, state.view, useApplicantLanguages(jobId));
  return (
    <Sheet tall title={t('applicants.sortAndNarrow')} onClose={onClose}>
      <ScrollView contentContainerStyle={[layout.form, styles.groups]}>
        {groups.map(({ title, choices }, index) => (
          <View key={title} style={layout.stack}>
            <Text variant="label">{title}</Text>
            <View role={index === 0 ? 'radiogroup' : 'group'} aria-label={title} style={layout.wrap}>
              {choices.map(({ label, isOn, toggle }) => (
                <Chip
                  key={label}
                  role={index === 0 ? 'radio' : 'checkbox'}
                  label={label}
                  checked={isOn}
                  onPress={() => (index > 0 || !isOn) && state.change(toggle)}
                />
              ))}
            </View>
          </View>
        ))}
      </ScrollView>
      <View style={[layout.wrap, styles.footer]}>
        <Button variant="grey" label={t('applicants.clearAll')} onPress={state.clear} />
        <Button
          label={count === undefined ? t('common.done') : t('applicants.show', { count })}
          onPress={onClose}
          style={layout.grow}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  groups: { paddingTop: 0 },
  footer: { padding: space.lg, borderTopWidth: 1, borderColor: colors.hairline },
});
