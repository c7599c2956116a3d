import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles } from '@/theme/styles';
import { readableColumn, space } from '@/theme/tokens';
import { Row } from './Flow';
import { useBottomInset } from './surface/pageInsets';

/** A row of buttons for a page's `footer`. Give the main one `grow`. */
export function ActionBar({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomInset();
  return (
    <View style={[styles.bar, { paddingBottom }]}>
      <Row style={styles.buttons}>{children}</Row>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  bar: { borderTopWidth: 1, borderTopColor: palette.line, backgroundColor: palette.surface },
  buttons: { ...readableColumn, paddingHorizontal: space.lg, paddingVertical: space.md },
}));
