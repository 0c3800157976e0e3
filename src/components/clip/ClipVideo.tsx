import { noop } from 'es-toolkit/function';
import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useRef } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';

import { createStylesHook } from '../../contexts/ThemeContext';
import { RADIUS } from '../../design/theme';

/** Keeps the scrub bar in view together with the header and the buttons. */
const HEIGHT_TO_WINDOW_RATIO = 0.46;

/** Removes the browser's Download, Cast and "Save video as", which would skip verification. */
function configureVideoElement(element: HTMLVideoElement): void {
  element.setAttribute('controlslist', 'nodownload noremoteplayback');
  element.disableRemotePlayback = true;
  element.oncontextmenu = (event) => event.preventDefault();
  // In a browser, `player.play()` has no effect before the element is mounted. If playback is
  // refused, the play button remains.
  element.play().catch(noop);
}

export function ClipVideo({ uri, onError }: { uri: string; onError(): void }) {
  const styles = useStyles();
  const height = useWindowDimensions().height * HEIGHT_TO_WINDOW_RATIO;
  const viewRef = useRef<VideoView>(null);
  const player = useVideoPlayer(uri, (newPlayer) => {
    newPlayer.muted = true;
    newPlayer.audioMixingMode = 'mixWithOthers';
    newPlayer.allowsExternalPlayback = false;
    newPlayer.play();
  });

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });
  useEffect(() => {
    if (Platform.OS === 'web') configureVideoElement(viewRef.current?.nativeRef.current);
  }, []);

  return (
    <View testID="clip-video" style={[styles.frame, { height }]}>
      <VideoView
        ref={viewRef}
        player={player}
        contentFit="contain"
        // Android does not clip the default SurfaceView to rounded corners.
        surfaceType="textureView"
        fullscreenOptions={{ enable: true }}
        allowsVideoFrameAnalysis={false}
        playsInline
        style={styles.video}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.videoBackground,
  },
  video: { width: '100%', height: '100%' },
}));
