import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { createStylesHook } from '../../contexts/ThemeContext';
import { RADIUS, SPACING } from '../../design/theme';
import { isSessionActive, type Session } from '../../domain/records';
import { AppText, Icon } from '../ui';
import { SessionRow } from './SessionRow';

interface SwipeableSessionRowProps {
  session: Session;
  onRequestDelete(session: Session): void;
}

/** A swipe to the left, or the screen reader's Delete action, asks to delete the session. */
export const SwipeableSessionRow = memo(function SwipeableSessionRow({
  session,
  onRequestDelete,
}: SwipeableSessionRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  if (isSessionActive(session)) return <SessionRow session={session} />;

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableWillOpen={() => {
        swipeableRef.current?.close();
        onRequestDelete(session);
      }}
      renderRightActions={() => (
        <View aria-hidden style={styles.actionArea}>
          <View style={styles.action}>
            <Icon name="trash-outline" size={22} color="onDanger" />
            <AppText variant="label" color="onDanger" maxFontSizeMultiplier={1.2}>
              {t('common.delete')}
            </AppText>
          </View>
        </View>
      )}
    >
      <SessionRow
        session={session}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={() => onRequestDelete(session)}
      />
    </Swipeable>
  );
});

const useStyles = createStylesHook((colors) => ({
  actionArea: { width: 104, paddingLeft: SPACING.sm },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.danger,
  },
}));
