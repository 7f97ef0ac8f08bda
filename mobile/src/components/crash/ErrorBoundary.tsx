import { Component, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/tokens';
import { useAnnouncement } from '@/hooks/device/useAnnouncement';
import { useCrashReport } from '@/hooks/useCrashReport';
import { useText } from '@/hooks/useText';

function Crashed({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  const t = useText();
  useCrashReport(error);
  useAnnouncement(t('common.crashedTitle'));
  return (
    <ScrollView contentContainerStyle={styles.page}>
      <Text role="heading" aria-level={1} variant="heading" centered>
        {t('common.crashedTitle')}
      </Text>
      <Text role="alert" color="secondary" centered>
        {t('common.crashedHint')}
      </Text>
      <Button label={t('common.retry')} onPress={onRetry} />
    </ScrollView>
  );
}

interface Props {
  /** Runs before the children are drawn afresh. */
  onRetry: () => void;
  children: ReactNode;
}

interface State {
  caught: { error: unknown } | null;
}

export class ErrorBoundary extends Component<Props, State> {
  override state: State = { caught: null };

  static getDerivedStateFromError(error: unknown): State {
    return { caught: { error } };
  }

  private readonly retry = (): void => {
    this.props.onRetry();
    this.setState({ caught: null });
  };

  override render(): ReactNode {
    const { caught } = this.state;
    return caught ? <Crashed error={caught.error} onRetry={this.retry} /> : this.props.children;
  }
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', gap: space.lg, padding: space.xxl },
});
