// expo-camera's web build takes photos at 640 × 480, in which a receipt cannot be read.
import { useEffect, useRef, useState } from 'react';

import { CAPTURE_FAILED, type Camera } from './types';

const WANTED = { video: { facingMode: 'environment', width: { ideal: 2560 } } };
const FILL = { position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' } as const;

// On plain http there is no `mediaDevices`, which makes this reject too.
const openCamera = async () => navigator.mediaDevices.getUserMedia(WANTED);

export function useCamera(): Camera {
  const [status, setStatus] = useState<Camera['status']>('asking');
  const [stream, setStream] = useState<MediaStream>();
  const [isPlaying, setPlaying] = useState(false);
  const video = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    const opening = openCamera();
    opening.then(
      (opened) => {
        setStream(opened);
        setStatus('allowed');
      },
      (error: Error) => setStatus(error.name === 'NotAllowedError' ? 'refused' : 'absent'),
    );
    return () =>
      void opening.then(
        (opened) => opened.getTracks().forEach((track) => track.stop()),
        () => {},
      );
  }, []);

  useEffect(() => {
    if (video.current && stream) video.current.srcObject = stream;
  }, [stream]);

  async function takePhoto() {
    if (!video.current) throw new Error(CAPTURE_FAILED);
    const canvas = new OffscreenCanvas(video.current.videoWidth, video.current.videoHeight);
    canvas.getContext('2d')?.drawImage(video.current, 0, 0);
    return URL.createObjectURL(await canvas.convertToBlob());
  }

  return {
    status,
    takePhoto: isPlaying ? takePhoto : undefined,
    preview: (
      <video
        ref={video}
        aria-label="Camera"
        autoPlay
        muted
        playsInline
        style={FILL}
        onPlaying={() => setPlaying(true)}
      />
    ),
  };
}
