import {
  FlatList,
  StyleSheet,
  View,
  type CellRendererProps,
  type FlatListProps,
  type ViewStyle,
} from 'react-native';

import { SPACING } from '../../design/theme';

/** A browser measures the cells of a covered screen as empty, which would defeat virtualisation. */
function ListCell({ onLayout, children }: CellRendererProps<unknown>) {
  return (
    <View
      onLayout={(event) => event.nativeEvent.layout.height > 0 && onLayout?.(event)}
      style={styles.cell}
    >
      {children}
    </View>
  );
}

/** A virtualised list of cards that fills a `Screen`. */
export function ScreenList<Item>(props: FlatListProps<Item>) {
  return (
    <FlatList<Item>
      CellRendererComponent={ListCell}
      initialNumToRender={7}
      maxToRenderPerBatch={5}
      windowSize={7}
      tabIndex={0}
      style={styles.list}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // A browser's scroll anchoring would hold on to the footer, and so load page after page.
  list: { flex: 1, overflowAnchor: 'none' } as ViewStyle,
  content: { padding: SPACING.gutter, paddingTop: SPACING.sm },
  cell: { paddingBottom: SPACING.sm },
});
