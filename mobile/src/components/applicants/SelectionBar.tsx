import type { Applicant } from '@hiring/domain/schemas/application';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { colors, space } from '@/constants/tokens';
import { decideWithUndo, VERDICTS, type Verdict } from '@/hooks/applicants/review';
import type { Selection } from '@/hooks/applicants/useSelection';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';

export function SelectionBar({ rows, selection }: { rows: Applicant[]; selection: Selection }): ReactElement {
  const t = useText();
  const format = useFormat();
  const chosen = rows.filter(({ id }) => selection.ids?.has(id));
  const isAll = chosen.length > 0 && chosen.length === rows.length;

  function decide(to: Verdict): void {
    decideWithUndo(
      chosen.map((application) => ({
        application,
        name: format.workerName(application.worker),
        erased: application.worker.erased,
      })),
      to,
    );
    selection.stop();
  }

  return (
    <View style={styles.bar}>
      <View style={[layout.wrap, layout.spread]}>
        <Text variant="title" aria-live="polite">
          {t('applicants.selected', { count: chosen.length })}
        </Text>
        <Button
          compact
          variant="link"
          label={isAll ? t('applicants.selectNone') : t('applicants.selectShown', { total: rows.length })}
          onPress={() => selection.set(isAll ? [] : rows)}
        />
      </View>
      <View style={layout.wrap}>
        {VERDICTS.map((to) => (
          <Button
            key={to}
            compact
            variant={to === 'rejected' ? 'grey' : 'outline'}
            label={t(`applicants.decide.${to}`)}
            disabled={chosen.length === 0}
            onPress={() => decide(to)}
            style={styles.verdict}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  verdict: { flexGrow: 1, minWidth: '30%', paddingHorizontal: space.xs },
});
