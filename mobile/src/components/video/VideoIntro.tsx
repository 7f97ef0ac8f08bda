import type { Worker } from '@hiring/domain/schemas/worker';
import type { ReactElement } from 'react';
import { VideoPanel } from './VideoPanel';
import { VideoRequest } from './VideoRequest';

interface Props {
  jobId: string;
  worker: Worker;
  requestedAt: string | null;
}

/** Keyed, so that the next worker's profile starts with nothing playing and no failure shown. */
export function VideoIntro({ jobId, worker, requestedAt }: Props): ReactElement | null {
  if (worker.erased) return null;
  return worker.videoUrl ? (
    <VideoPanel key={worker.id} url={worker.videoUrl} seconds={worker.videoDurationSec} />
  ) : (
    <VideoRequest key={worker.id} jobId={jobId} workerId={worker.id} requestedAt={requestedAt} />
  );
}
