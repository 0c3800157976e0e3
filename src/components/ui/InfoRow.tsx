import { StyleSheet, View } from 'react-native';

import type { IconName, Tint } from '../../design/appearance';
import { SPACING } from '../../design/theme';
import { AppText } from './AppText';
import { ListRow } from './ListRow';

interface InfoRowProps {
  icon: IconName;
  tint?: Tint;
  label: string;
  description: string;
  testID?: string;
}

/** A row whose description is long enough to need the card's whole width. */
export function InfoRow({ description, testID, ...rowProps }: InfoRowProps) {
  return (
    <View testID={testID}>
      <ListRow {...rowProps} />
      <AppText color="secondaryText" style={styles.description}>
        {description}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ description: { padding: SPACING.lg, paddingTop: 0 } });
