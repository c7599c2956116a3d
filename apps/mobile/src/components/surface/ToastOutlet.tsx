import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useEffect, useId, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { nightPalette } from '@/theme/colors';
import { defineStyles, PaletteContext } from '@/theme/styles';
import { floatingShadow, radius, size, space } from '@/theme/tokens';
import { Button } from '../Button';
import { Glyph } from '../Glyph';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { hideToast, useToasts, type ShownToast } from '../toast';
import { PassiveOverlay } from './Overlay';

export const STATUS_ICONS = {
  neutral: Info,
  accent: Info,
  good: CircleCheck,
  caution: TriangleAlert,
  bad: CircleAlert,
};

/** Clears the tab bar and a page's action bar. */
const BAR_CLEARANCE = 84;

export function ToastOutlet({ inSheet = false }: { inSheet?: boolean }): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const id = useId();
  const { toasts, layers } = useToasts();

  useEffect(() => {
    if (!inSheet) return undefined;
    useToasts.setState((state) => ({ layers: [...state.layers, id] }));
    return () => useToasts.setState((state) => ({ layers: state.layers.filter((layer) => layer !== id) }));
  }, [id, inSheet]);

  if (toasts.length === 0 || layers.at(-1) !== (inSheet ? id : undefined)) return null;
  return (
    <PassiveOverlay>
      <PaletteContext value={nightPalette}>
        <View
          style={[
            styles.outlet,
            inSheet ? { top: insets.top + space.md } : { bottom: insets.bottom + BAR_CLEARANCE },
          ]}
        >
          {toasts.map((toast) => (
            <ToastCard key={toast.id} {...toast} />
          ))}
        </View>
      </PaletteContext>
    </PassiveOverlay>
  );
}

function ToastCard({ id, message, tone = 'neutral', action, expiresAt }: ShownToast): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  useEffect(() => {
    const timer = setTimeout(() => hideToast(id), expiresAt - Date.now());
    return () => clearTimeout(timer);
  }, [id, expiresAt]);

  return (
    <View role={tone === 'bad' ? 'alert' : 'status'} style={styles.toast}>
      <Glyph icon={STATUS_ICONS[tone]} tone={tone} />
      <Text variant="label" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          compact
          variant="plain"
          label={action.label}
          onPress={() => {
            hideToast(id);
            action.onPress();
          }}
        />
      )}
      <IconButton icon={X} variant="quiet" label={t('dismiss')} onPress={() => hideToast(id)} />
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  outlet: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: size.dialog,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    padding: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.fieldLine,
    backgroundColor: palette.neutral.tint,
    boxShadow: floatingShadow,
  },
  message: { flex: 1, paddingLeft: 10, paddingVertical: space.sm },
}));
