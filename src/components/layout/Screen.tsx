import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createStylesHook } from '../../contexts/ThemeContext';
import { MAX_COLUMN_WIDTH, RADIUS, SPACING } from '../../design/theme';
import { ButtonRow, ErrorNotice } from '../ui';
import { SoundModeNotice } from './SoundModeNotice';

interface ScreenProps extends PropsWithChildren {
  header: ReactNode;
  /** Buttons that stay below the scrolling content. */
  actions?: ReactNode;
  /** Describes the latest action if it failed. */
  errorMessage?: string | false;
}

/** The frame of every screen without a camera. `children` scroll by themselves. */
export function Screen({ header, actions, errorMessage, children }: ScreenProps) {
  const styles = useStyles();
  return (
    <SafeAreaView role="main" style={styles.screen}>
      <View style={styles.glow} />
      <View style={styles.column}>
        {header}
        <View style={styles.body}>{children}</View>
        <ScrollView alwaysBounceVertical={false} style={styles.notice}>
          <SoundModeNotice style={styles.noticeContent} />
        </ScrollView>
        {!!(errorMessage || actions) && (
          <View style={styles.footer}>
            {!!errorMessage && <ErrorNotice message={errorMessage} />}
            {actions && <ButtonRow>{actions}</ButtonRow>}
          </View>
        )}
      </View>
    </SafeAreaView>
  );
}

export function ScreenScrollView({ children }: PropsWithChildren) {
  return <ScrollView contentContainerStyle={useStyles().content}>{children}</ScrollView>;
}

const useStyles = createStylesHook((colors) => ({
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.gutter, paddingTop: SPACING.sm },
  screen: { flex: 1, alignItems: 'center', overflow: 'hidden', backgroundColor: colors.background },
  glow: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 190,
    height: 190,
    borderBottomLeftRadius: RADIUS.full,
    backgroundColor: colors.glow,
  },
  column: { flex: 1, width: '100%', maxWidth: MAX_COLUMN_WIDTH },
  body: { flex: 1 },
  notice: { flexGrow: 0, maxHeight: '50%' },
  noticeContent: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.md },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.lg,
    borderTopWidth: 1,
    borderColor: colors.raised,
  },
}));
