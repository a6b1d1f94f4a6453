import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { CardSegment, getSegmentPosition, type SegmentPosition } from './Card';
import { ScreenList } from './ScreenList';
import { SectionHeader } from './SectionHeader';

interface ListSection<Row> {
  title: string;
  rows: Row[];
}

type ListItem<Row> = { key: string } & (
  | { type: 'section'; title: string; count: number }
  | { type: 'row'; row: Row; position: SegmentPosition }
);

interface SectionedListProps<Row> {
  /** A section without rows is left out. */
  sections: ListSection<Row>[];
  getRowKey: (row: Row) => string;
  renderRow: (row: Row) => ReactNode;
  header?: ReactElement | false;
  /** Shown only under a list that has rows. */
  footer?: ReactElement;
  emptyState: ReactElement;
}

/** A virtualised list of titled cards. */
export function SectionedList<Row>({
  sections,
  getRowKey,
  renderRow,
  header,
  footer,
  emptyState,
}: SectionedListProps<Row>) {
  const items = sections
    .filter(({ rows }) => rows.length > 0)
    .flatMap(({ title, rows }): ListItem<Row>[] => [
      { type: 'section', key: title, title, count: rows.length },
      ...rows.map((row, index) => ({
        type: 'row' as const,
        key: getRowKey(row),
        row,
        position: getSegmentPosition(index, rows.length),
      })),
    ]);
  return (
    <ScreenList
      data={items}
      renderItem={({ item, index }) =>
        item.type === 'row' ? (
          <CardSegment {...item.position}>{renderRow(item.row)}</CardSegment>
        ) : (
          <SectionHeader title={item.title} count={item.count} isFirst={index === 0} />
        )
      }
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={items.length > 0 ? footer : null}
      ListEmptyComponent={emptyState}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.l } });
