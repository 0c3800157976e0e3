import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook, useTheme } from '../../contexts/ThemeContext';
import { MAX_COLUMN_WIDTH, SPACING, type ColorName } from '../../design/theme';
import { useIsLandscapePhone } from '../../hooks/useIsLandscapePhone';
import { ButtonRow } from '../ui';

interface CameraLayoutProps extends PropsWithChildren {
  header: ReactNode;
  /** Also fills the area behind the status bar. */
  headerColor?: ColorName;
  previewArea: ReactNode;
  actions: ReactNode;
}

/** Puts the controls below the camera picture, or beside it on a phone that is propped sideways. */
export function CameraLayout({
  header,
  headerColor = 'background',
  previewArea,
  actions,
  children,
}: CameraLayoutProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const isLandscape = useIsLandscapePhone();
  return (
    <View role="main" style={styles.screen}>
      <View style={[styles.frame, !isLandscape && styles.column]}>
        <SafeAreaView
          edges={['left', 'right']}
          testID="camera-header"
          style={{ paddingTop: top, backgroundColor: colors[headerColor] }}
        >
          {header}
        </SafeAreaView>
        <SafeAreaView
          edges={['left', 'right', 'bottom']}
          style={[styles.frame, isLandscape && styles.row]}
        >
          <View style={styles.previewArea}>{previewArea}</View>
          <View style={isLandscape ? styles.sidePanel : styles.bottomPanel}>
            <ScrollView
              alwaysBounceVertical={false}
              style={!isLandscape && styles.fitContent}
              contentContainerStyle={styles.panelContent}
            >
              {children}
            </ScrollView>
            <View style={styles.actions}>
              <ButtonRow>{actions}</ButtonRow>
            </View>
          </View>
        </SafeAreaView>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  frame: { flex: 1, width: '100%' },
  column: { maxWidth: MAX_COLUMN_WIDTH },
  row: { flexDirection: 'row' },
  previewArea: { flex: 1 },
  fitContent: { flexGrow: 0 },
  bottomPanel: { maxHeight: '62%' },
  sidePanel: { width: 360, maxWidth: '58%' },
  panelContent: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.lg,
  },
  actions: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.lg },
}));
