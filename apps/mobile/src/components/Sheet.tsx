import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Easing,
  Keyboard,
  PanResponder,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { nativeDriver } from '@/lib/motion';
import { useLayout } from '@/theme/layout';
import { defineStyles } from '@/theme/styles';
import { floatingShadow, radius, size, space } from '@/theme/tokens';
import { IconButton } from './IconButton';
import { Column, Row } from './Flow';
import { Overlay } from './surface/Overlay';
import { AboveKeyboard } from './surface/platform';
import { ToastOutlet } from './surface/ToastOutlet';
import { Text } from './Text';

export interface SheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Stays above the scrolling part, as a search field does. */
  header?: ReactNode;
  /** Buttons that stay below the scrolling part. */
  footer?: ReactNode;
  children?: ReactNode;
}

const CLOSING_DRAG = 80;

/** Its children exist only while it is open, so their state starts afresh each time. */
export function Sheet({ visible, ...props }: SheetProps): ReactElement | null {
  return visible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({
  onClose,
  title,
  subtitle,
  header,
  footer,
  children,
}: Omit<SheetProps, 'visible'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isTablet } = useLayout();
  const [translateY] = useState(() => new Animated.Value(isTablet ? 16 : 160));
  const [opacity] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const timing = { duration: 220, easing: Easing.out(Easing.cubic), ...nativeDriver };
    const entrance = Animated.parallel([
      Animated.timing(translateY, { ...timing, toValue: 0 }),
      Animated.timing(opacity, { ...timing, toValue: 1 }),
    ]);
    entrance.start();
    return () => entrance.stop();
  }, [opacity, translateY]);

  const close = (): void => {
    if (Platform.OS !== 'web') Keyboard.dismiss();
    onClose();
  };
  const drag = PanResponder.create({
    onStartShouldSetPanResponder: () => !isTablet,
    onPanResponderMove: (_, { dy }) => translateY.setValue(Math.max(0, dy)),
    onPanResponderEnd: (_, { dy }) => {
      Animated.spring(translateY, { toValue: 0, bounciness: 0, ...nativeDriver }).start();
      if (dy > CLOSING_DRAG) close();
    },
  });

  return (
    <Overlay label={title} onRequestClose={close}>
      <Animated.View
        aria-hidden
        style={[StyleSheet.absoluteFill, styles.scrim, { opacity }]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={close}
      />
      <AboveKeyboard style={styles.room}>
        <View
          style={[
            styles.room,
            isTablet ? styles.centred : styles.docked,
            { paddingTop: insets.top + space.xxl },
          ]}
        >
          <Animated.View
            style={[
              styles.panel,
              isTablet ? styles.dialog : { paddingBottom: insets.bottom },
              { transform: [{ translateY }] },
            ]}
          >
            <View style={styles.top} {...drag.panHandlers}>
              {!isTablet && <View style={styles.grabber} />}
              <Row align="flex-start">
                <Column grow gap="xs" style={styles.titles}>
                  <Text role="heading" aria-level={2} variant="title">
                    {title}
                  </Text>
                  {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
                </Column>
                <IconButton icon={X} variant="quiet" label={t('close')} onPress={close} />
              </Row>
            </View>
            {header ? <View style={styles.header}>{header}</View> : null}
            <ScrollView
              style={styles.scroll}
              contentContainerStyle={styles.content}
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
            >
              {children}
            </ScrollView>
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </Animated.View>
        </View>
      </AboveKeyboard>
      <ToastOutlet inSheet />
    </Overlay>
  );
}

const useStyles = defineStyles((palette) => ({
  scrim: { backgroundColor: palette.scrim },
  room: { flex: 1, pointerEvents: 'box-none' },
  docked: { justifyContent: 'flex-end' },
  centred: { justifyContent: 'center', paddingBottom: space.xxl },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.content,
    alignSelf: 'center',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.surface,
    boxShadow: floatingShadow,
  },
  dialog: { maxWidth: size.dialog, borderRadius: radius.sheet, paddingTop: space.xs },
  top: { paddingTop: space.sm, paddingLeft: space.lg, paddingRight: space.xs },
  grabber: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginRight: space.md,
    borderRadius: radius.pill,
    backgroundColor: palette.fieldLine,
  },
  titles: { paddingTop: 10, paddingBottom: space.sm },
  header: { paddingHorizontal: space.lg, paddingVertical: space.xs, gap: space.sm },
  scroll: { flexGrow: 0 },
  content: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.lg, gap: space.lg },
  footer: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.lg, gap: space.sm },
}));
