import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useLatest } from '@/hooks/useLatest';
import type { Playback } from '@/ports/audio';
import { usePorts } from '@/ports/PortsContext';

export interface Player {
  isPlaying: boolean;
  positionMs: number;
  play: () => void;
  pause: () => void;
  seek: (positionMs: number) => void;
}

/** Pausing releases the native player, and playing starts a new one at the same position. */
export function usePlayer(path: string): Player {
  const { audioPlayer } = usePorts();
  const playback = useRef<Playback | null>(null);
  const [isPlaying, setIsPlaying] = useState(false);
  const [positionMs, setPositionMs] = useState(0);
  const { mutate: enqueue } = useMutation({
    scope: { id: 'player' },
    mutationFn: (command: () => Promise<unknown>) => command(),
  });

  const pause = (): void =>
    enqueue(async () => {
      await playback.current?.stop();
      playback.current = null;
      setIsPlaying(false);
    });

  const handleEnd = (): void => {
    pause();
    enqueue(async () => setPositionMs(0));
  };

  const play = (): void =>
    enqueue(async () => {
      playback.current ??= await audioPlayer.start(path, positionMs, {
        onProgress: setPositionMs,
        onEnd: handleEnd,
      });
      setIsPlaying(true);
    });

  const seek = (targetMs: number): void => {
    setPositionMs(targetMs);
    enqueue(async () => playback.current?.seek(targetMs));
  };

  const pauseRef = useLatest(pause);
  useEffect(() => () => pauseRef.current(), [pauseRef]);

  return { isPlaying, positionMs, play, pause, seek };
}
