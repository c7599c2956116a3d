import { useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { defineStyles } from '@/theme/styles';
import { readableColumn, space } from '@/theme/tokens';
import { HasBarBelow, useBottomInset } from './surface/pageInsets';
import { AboveKeyboard, FieldScroll, OnKeyboard } from './surface/platform';
import { usePullToRefresh } from './surface/usePullToRefresh';

export interface PageProps {
  children: ReactNode;
  /** Stays under the title while the content scrolls: pill tabs, a search field, chips, a notice. */
  toolbar?: ReactNode;
  /** Stays at the bottom, above the keyboard: usually an `ActionBar`. */
  footer?: ReactNode;
  /** Set to false when the child scrolls by itself, as a `PagedList` does. It then gets no padding. */
  scroll?: boolean;
  onRefresh?: () => unknown;
}

/** The frame under the tab, stack and form pages. Use it directly for a screen with no title. */
export function Page({
  header,
  toolbar,
  footer,
  scroll = true,
  onRefresh,
  children,
}: PageProps & { header?: ReactNode }): ReactElement {
  const styles = useStyles();
  const hasBarBelow = useContext(HasBarBelow) || Boolean(footer);
  return (
    <SafeAreaView role="main" edges={['top', 'left', 'right']} style={styles.page}>
      {header ? <View style={styles.header}>{header}</View> : null}
      {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      {scroll ? (
        <>
          <HasBarBelow value={hasBarBelow}>
            <ScrollingBody onRefresh={onRefresh}>{children}</ScrollingBody>
          </HasBarBelow>
          {footer ? <OnKeyboard>{footer}</OnKeyboard> : null}
        </>
      ) : (
        <AboveKeyboard style={styles.fill}>
          <HasBarBelow value={hasBarBelow}>
            <View style={[styles.fill, readableColumn]}>{children}</View>
          </HasBarBelow>
          {footer}
        </AboveKeyboard>
      )}
    </SafeAreaView>
  );
}

function ScrollingBody({ onRefresh, children }: Pick<PageProps, 'onRefresh' | 'children'>): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomInset() + space.xl;
  const refreshControl = usePullToRefresh(onRefresh);
  return (
    <FieldScroll
      tabIndex={0}
      style={styles.fill}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
    >
      {children}
    </FieldScroll>
  );
}

const useStyles = defineStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  fill: { flex: 1 },
  header: { ...readableColumn, paddingHorizontal: space.lg, paddingVertical: space.sm },
  toolbar: { ...readableColumn, paddingHorizontal: space.lg, paddingBottom: space.xs, gap: space.xs },
  content: {
    ...readableColumn,
    flexGrow: 1,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    gap: space.lg,
  },
}));
