import { readPay } from '@hiring/domain/pay';
import { cleanLine } from '@hiring/domain/text';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Confirm } from '@/components/ui/Confirm';
import { IconButton } from '@/components/ui/IconButton';
import { layout } from '@/components/ui/layout';
import { Notice } from '@/components/ui/Notice';
import { Tap } from '@/components/ui/Tap';
import { Text } from '@/components/ui/Text';
import { size, space } from '@/constants/tokens';
import { useOpenJobForm } from '@/hooks/job-form/useOpenJobForm';
import { useDeleteDraft } from '@/hooks/jobs/useDeleteDraft';
import type { ListedDraft } from '@/hooks/jobs/useJobBoard';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { CardTop } from './CardTop';

export function DraftCard({ draft }: { draft: ListedDraft }): ReactElement {
  const t = useText();
  const format = useFormat();
  const { resume } = useOpenJobForm();
  const deletion = useDeleteDraft(draft);
  const [asking, setAsking] = useState(false);
  const { form } = draft;
  const title = cleanLine(form.title) || t('jobs.untitled');
  const paise = readPay(form.payAmount).value;

  return (
    <View>
      <Tap onPress={() => resume(draft.id)} style={layout.card}>
        <CardTop category={form.category} title={title} subline={format.place(form)} status="draft" />
        <Text variant="small" color="secondary" style={styles.saved}>
          {paise && (
            <>
              <Text variant="control" bold>
                {format.pay(paise, form.payUnit)}
              </Text>
              {' · '}
            </>
          )}
          {t('jobs.savedAt', { moment: format.moment(draft.savedAt) })}
        </Text>
      </Tap>
      <IconButton
        variant="plain"
        icon="trash-outline"
        color="secondary"
        label={t('jobs.deleteDraft', { title })}
        onPress={() => {
          deletion.reset();
          setAsking(true);
        }}
        style={styles.delete}
      />
      {asking && (
        <Confirm
          danger
          icon="trash-outline"
          title={t('jobs.deleteTitle')}
          message={t('jobs.deleteMessage', { title })}
          confirmLabel={t(deletion.error ? 'common.retry' : 'jobs.delete')}
          busy={deletion.isPending}
          onConfirm={() => deletion.mutate()}
          onCancel={() => setAsking(false)}
        >
          {deletion.error && <Notice tone="bad" message={deletion.error.message} />}
        </Confirm>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  saved: { marginRight: size.target },
  delete: { position: 'absolute', right: space.sm, bottom: space.xs },
});
