import { noop } from 'es-toolkit/function';
import { useEffect, useState } from 'react';

import { useServices } from '../../contexts/AppContext';
import type { Clip } from '../../domain/records';

type ClipSourceState =
  { status: 'loading' | 'missing' | 'failed' } | { status: 'ready'; uri: string };

/** Opens the clip's file until unmount. It is not a query, because the source must be released. */
export function useClipSource(clip: Clip) {
  const { library } = useServices();
  const [source, setSource] = useState<ClipSourceState>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    const opening = library.openClip(clip);
    opening.then(
      (opened) =>
        isCurrent &&
        setSource(opened ? { status: 'ready', uri: opened.uri } : { status: 'missing' }),
      () => isCurrent && setSource({ status: 'failed' }),
    );
    return () => {
      isCurrent = false;
      opening.then((opened) => opened?.release(), noop);
    };
  }, [library, clip, attemptCount]);

  return {
    source,
    reportPlaybackFailure: () => setSource({ status: 'failed' }),
    reopenSource() {
      setSource({ status: 'loading' });
      setAttemptCount(attemptCount + 1);
    },
  };
}
