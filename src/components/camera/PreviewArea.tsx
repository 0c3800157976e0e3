import { useIsFocused } from 'expo-router';
import { memo, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { usePlatform } from '../../contexts/AppContext';
import { createStylesHook } from '../../contexts/ThemeContext';
import { SPACING } from '../../design/theme';
import { SoundModeNotice } from '../layout/SoundModeNotice';

/** The camera feeds only the view that was attached last, so a covered screen has none. */
const FocusedPreview = memo(function FocusedPreview() {
  const { CameraPreview } = usePlatform();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {useIsFocused() && <CameraPreview />}
    </View>
  );
});

interface PreviewAreaProps extends PropsWithChildren {
  /** Covers the picture, and says why there is none. */
  placeholder: ReactNode;
  notices: ReactNode;
}

/**
 * The live picture, with `children` drawn over it. It has no rounded corners or permanent overlay,
 * which the compositor would apply to every video frame.
 */
export function PreviewArea({ placeholder, notices, children }: PreviewAreaProps) {
  const styles = useStyles();
  return (
    <View style={styles.previewArea}>
      <FocusedPreview />
      {!placeholder && children}
      <ScrollView
        alwaysBounceVertical={false}
        style={placeholder ? styles.placeholder : styles.notices}
        contentContainerStyle={styles.overlayContent}
      >
        {notices}
        <SoundModeNotice />
        {placeholder}
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  previewArea: {
    flex: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    backgroundColor: colors.videoBackground,
  },
  notices: { flexGrow: 0 },
  placeholder: {
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  overlayContent: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.md },
}));
