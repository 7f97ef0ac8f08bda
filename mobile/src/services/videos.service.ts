import { serverAddress } from './device/server-address';
import { request } from './http';

export function requestVideo(jobId: string, workerId: string): Promise<void> {
  return request('POST', '/video-requests', { body: { jobId, workerId } });
}

/** The demo's clip is a path on its own server. */
export function videoAddress(videoUrl: string): string {
  return videoUrl.startsWith('/') ? serverAddress() + videoUrl : videoUrl;
}
