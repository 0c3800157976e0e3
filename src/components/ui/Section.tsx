import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../design/theme';
import { AppText } from './AppText';
import { FadeInView } from './FadeInView';

interface SectionProps extends PropsWithChildren {
  title: string;
  detail?: string;
  /** Position in the screen's staggered fade-in. */
  index: number;
}

export function Section({ title, detail, index, children }: SectionProps) {
  return (
    <FadeInView index={index} style={styles.section}>
      <View style={styles.header}>
        <AppText role="heading" aria-level={2} variant="strong" color="secondaryText">
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {detail}
          </AppText>
        )}
      </View>
      {children}
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, marginTop: SPACING.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
});
