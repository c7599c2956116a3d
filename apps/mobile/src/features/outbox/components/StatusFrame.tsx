import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { refresh } from '@/api';
import { useConnection } from '@/api/connection';
import { Button, type LabelledAction } from '@/components/Button';
import { Glyph } from '@/components/Glyph';
import { Text } from '@/components/Text';
import { useIsOnline } from '@/offline';
import { useOutbox } from '@/offline/outbox';
import { useSession } from '@/session/sessionStore';
import { defineStyles, usePalette } from '@/theme/styles';
import { readableColumn, space } from '@/theme/tokens';

interface Status {
  message: string;
  tone: 'neutral' | 'caution' | 'bad';
  action?: LabelledAction;
}

function useStatus(): Status | undefined {
  const { t } = useTranslation(['outbox', 'common']);
  const online = useIsOnline();
  const slow = useConnection((connection) => connection.slowCalls > 0);
  const unreachable = useConnection((connection) => connection.unreachable);
  const { entries, stalled } = useOutbox();
  const count = entries.filter(({ state }) => state === 'waiting').length;
  const stuck = entries.filter(({ state }) => state === 'refused' || state === 'held').length;
  const review = { label: t('strip.review'), onPress: () => router.navigate('/outbox') };
  const retry = { label: t('common:retry'), onPress: () => refresh() };

  if (!online && count > 0)
    return { tone: 'caution', message: t('strip.offlineWaiting', { count }), action: review };
  if (!online) return { tone: 'caution', message: t('strip.offline') };
  if (stuck > 0) return { tone: 'bad', message: t('strip.stuck', { count: stuck }), action: review };
  if (stalled && count > 0)
    return { tone: 'caution', message: t('strip.waiting', { count }), action: review };
  if (slow) return { tone: 'neutral', message: t('strip.slow') };
  if (unreachable) return { tone: 'caution', message: t('strip.unreachable'), action: retry };
  return undefined;
}

function StatusStrip(): ReactElement | null {
  const status = useStatus();
  const styles = useStyles();
  const palette = usePalette();
  const { top, left, right } = useSafeAreaInsets();
  if (!status) return null;
  const { message, tone, action } = status;
  return (
    <View
      role="status"
      aria-live="polite"
      style={{ backgroundColor: palette[tone].tint, paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <View style={styles.strip}>
        {tone === 'neutral' ? (
          <ActivityIndicator aria-hidden color={palette.inkSoft} />
        ) : (
          <Glyph icon={tone === 'bad' ? TriangleAlert : CloudOff} size={16} tone={tone} />
        )}
        <Text variant="label" tone={tone} style={styles.message}>
          {message}
        </Text>
        {action && <Button compact variant="plain" {...action} />}
      </View>
    </View>
  );
}

/** Says above every screen when the app is offline, the server is slow, or changes are unsent. */
export function StatusFrame({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const signedIn = useSession((session) => session.phase === 'ready');
  return (
    <View style={styles.frame}>
      {signedIn && <StatusStrip />}
      {/* Measures the insets again, since the strip already clears the status bar. */}
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  frame: { flex: 1, backgroundColor: palette.page },
  strip: {
    ...readableColumn,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  message: { flex: 1, paddingVertical: space.sm },
}));
