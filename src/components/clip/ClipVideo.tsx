import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { usePlatform } from '../../contexts/AppContext';
import { createStylesHook } from '../../contexts/ThemeContext';
import { RADIUS } from '../../design/theme';

/** Keeps the scrub bar in view together with the header and the buttons. */
const HEIGHT_TO_WINDOW_RATIO = 0.46;

export function ClipVideo({ uri, onError }: { uri: string; onError(): void }) {
  const styles = useStyles();
  const { htmlDocument } = usePlatform();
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
    htmlDocument?.configureVideoElement(viewRef.current?.nativeRef.current);
  }, [htmlDocument]);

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
