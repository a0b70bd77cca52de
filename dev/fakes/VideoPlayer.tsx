import { useEffect, useEffectEvent, useRef } from 'react';
import type { VideoPlayerProps } from '@/shared/ports';
import { isStoredBlobUri, readBlob } from './blobStore';

async function getPlayableUrl(uri: string) {
  return isStoredBlobUri(uri) ? URL.createObjectURL(await readBlob(uri)) : uri;
}

export function VideoPlayer({
  uri,
  isPaused,
  accessibilityLabel,
  onError,
}: VideoPlayerProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    getPlayableUrl(uri).then(
      url => videoRef.current?.setAttribute('src', url),
      () => reportError(),
    );
  }, [uri]);

  useEffect(() => {
    if (isPaused) {
      videoRef.current?.pause();
    } else {
      // play() rejects when it is interrupted or autoplay is blocked; load errors reach onError.
      videoRef.current?.play().catch(() => {});
    }
  }, [isPaused]);

  return (
    <video
      ref={videoRef}
      controls
      playsInline
      autoPlay={!isPaused}
      aria-label={accessibilityLabel}
      style={{ width: '100%', height: '100%', backgroundColor: 'black' }}
      onError={onError}
    />
  );
}
