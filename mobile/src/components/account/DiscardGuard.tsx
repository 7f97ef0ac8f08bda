import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Confirm } from '@/components/ui/Confirm';
import { useText } from '@/hooks/useText';

/** Asks before the screen is left while `unsaved`. */
export function DiscardGuard({ unsaved }: { unsaved: boolean }): ReactElement | null {
  const t = useText();
  const navigation = useNavigation();
  const [leave, setLeave] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({ data }) => setLeave(data.action));
  return (
    leave && (
      <Confirm
        danger
        icon="create-outline"
        title={t('settings.discardTitle')}
        message={t('settings.discardHint')}
        confirmLabel={t('settings.discard')}
        onConfirm={() => navigation.dispatch(leave)}
        onCancel={() => setLeave(null)}
      />
    )
  );
}
