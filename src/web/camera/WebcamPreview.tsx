import { useEffect, useRef } from 'react';
import type { CSSProperties } from 'react';

import type { CameraSource } from './cameraSource';

const VIDEO_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};
const MIRRORED_VIDEO_STYLE: CSSProperties = { ...VIDEO_STYLE, transform: 'scaleX(-1)' };

export function WebcamPreview({ camera }: { camera: CameraSource }) {
  const videoRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    const video = videoRef.current!;
    video.srcObject = camera.stream;
    return () => {
      video.srcObject = null;
    };
  }, [camera]);

  return (
    <video
      ref={videoRef}
      data-testid="webcam-preview"
      aria-hidden
      autoPlay
      muted
      playsInline
      disablePictureInPicture
      style={camera.isFacingUser ? MIRRORED_VIDEO_STYLE : VIDEO_STYLE}
    />
  );
}
