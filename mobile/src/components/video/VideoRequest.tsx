import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { FailureNotice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useOnline } from '@/hooks/device/useOnline';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { useVideoRequest } from '@/hooks/video/useVideoRequest';

interface Props {
  jobId: string;
  workerId: string;
  requestedAt: string | null;
}

export function VideoRequest({ jobId, workerId, requestedAt }: Props): ReactElement {
  const t = useText();
  const format = useFormat();
  const online = useOnline();
  const request = useVideoRequest(jobId, workerId);
  return (
    <View style={layout.card}>
      <View style={layout.row}>
        <Icon name="videocam-off-outline" color="secondary" />
        <Text color="secondary">
          {requestedAt ? t('video.askedAt', { moment: format.moment(requestedAt) }) : t('video.none')}
        </Text>
      </View>
      {!requestedAt && <FailureNotice failure={request.error} onRetry={() => request.mutate()} />}
      <Button
        compact
        variant="outline"
        label={t(requestedAt ? 'video.requested' : 'video.request')}
        disabled={requestedAt !== null || !online}
        busy={request.isPending}
        onPress={() => request.mutate()}
      />
    </View>
  );
}
