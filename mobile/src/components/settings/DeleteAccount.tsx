import { useState, type ReactElement } from 'react';
import { Confirm } from '@/components/ui/Confirm';
import { FailureNotice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { useDeleteAccount } from '@/hooks/account/useLeave';
import { useText } from '@/hooks/useText';

/** The same in every language. */
const WORD = 'DELETE';

export function DeleteAccount({ onClose }: { onClose: () => void }): ReactElement {
  const t = useText();
  const deletion = useDeleteAccount();
  const [typed, setTyped] = useState('');
  const [mistyped, setMistyped] = useState(false);

  function confirm(): void {
    if (typed.trim() !== WORD) setMistyped(true);
    else if (!deletion.isPending) deletion.mutate();
  }

  return (
    <Confirm
      danger
      icon="trash-outline"
      title={t('settings.deleteTitle')}
      message={t('settings.deleteHint')}
      confirmLabel={t('settings.delete')}
      busy={deletion.isPending}
      onConfirm={confirm}
      // Once sent it cannot be called back, so closing must not look as if it had been.
      onCancel={() => deletion.isPending || onClose()}
    >
      <TextField
        label={t('settings.typeWord', { word: WORD })}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        value={typed}
        error={mistyped ? t('settings.wrongWord', { word: WORD }) : undefined}
        onSubmitEditing={confirm}
        onChangeText={(text) => {
          setTyped(text);
          setMistyped(false);
        }}
      />
      <FailureNotice failure={deletion.error} onRetry={confirm} />
    </Confirm>
  );
}
