import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useLayout } from '@/theme/layout';
import { defineStyles } from '@/theme/styles';
import { IsDetailPane } from './StackPage';

interface ListBesideDetailProps {
  list: ReactNode;
  /** The selected item's page, or an `EmptyView`. Drawn only when `useLayout().isSplit`. */
  detail: ReactNode;
}

export function ListBesideDetail({ list, detail }: ListBesideDetailProps): ReactElement {
  const styles = useStyles();
  const { isSplit } = useLayout();
  return (
    <View style={styles.panes}>
      <View style={isSplit ? styles.list : styles.fill}>{list}</View>
      {isSplit && (
        <IsDetailPane value>
          <View style={styles.fill}>{detail}</View>
        </IsDetailPane>
      )}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: palette.page },
  list: { width: '36%', minWidth: 360, maxWidth: 460, borderRightWidth: 1, borderRightColor: palette.line },
  fill: { flex: 1 },
}));
