import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Tone } from '@/theme/colors';
import { defineStyles, usePalette } from '@/theme/styles';
import { radius, space } from '@/theme/tokens';
import { Button, type LabelledAction } from './Button';
import { Card } from './Card';
import { Glyph } from './Glyph';
import { Column, Row } from './Flow';
import { Text } from './Text';

interface EmptyViewProps {
  title: string;
  message?: string;
  icon?: LucideIcon;
  tone?: Tone;
  action?: LabelledAction;
  /** Fits inside a card or a sheet. */
  compact?: boolean;
  children?: ReactNode;
}

export function EmptyView({
  title,
  message,
  icon = Inbox,
  tone = 'accent',
  action,
  compact,
  children,
}: EmptyViewProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = usePalette()[tone].tint;
  return (
    <Column
      align="center"
      justify="center"
      gap={compact ? 'sm' : 'lg'}
      style={compact ? styles.compact : styles.full}
    >
      <View style={[styles.tile, compact && styles.smallTile, { backgroundColor }]}>
        <Glyph icon={icon} tone={tone} size={compact ? 22 : 30} strokeWidth={1.8} />
      </View>
      <Column gap="xs" style={styles.words}>
        <Text variant={compact ? 'heading' : 'title'} align="center">
          {title}
        </Text>
        {message ? (
          <Text variant={compact ? 'secondary' : 'body'} tone="soft" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {action && (
        <Button {...action} compact={compact} variant={compact || tone === 'bad' ? 'tinted' : 'filled'} />
      )}
      {children}
    </Column>
  );
}

interface FailureViewProps {
  title?: string;
  message?: string;
  onRetry?: () => void;
  compact?: boolean;
}

export function FailureView({ title, message, onRetry, compact }: FailureViewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyView
      icon={CloudOff}
      tone="bad"
      compact={compact}
      title={title ?? t('failure.title')}
      message={message ?? t('failure.message')}
      action={onRetry && { label: t('retry'), onPress: onRetry }}
    />
  );
}

/** The outline of cards that are on their way. */
export function SkeletonView({ rows = 5 }: { rows?: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column accessible role="progressbar" aria-label={t('loading')}>
      {Array.from({ length: rows }, (_, index) => (
        <Card key={index} style={{ opacity: 1 - index / (rows + 1) }}>
          <Row gap="md">
            <View style={[styles.bone, styles.face]} />
            <Column grow gap="sm">
              <View style={[styles.bone, { width: '55%' }]} />
              <View style={[styles.bone, { width: '80%' }]} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const useStyles = defineStyles((palette) => ({
  full: { flexGrow: 1, paddingHorizontal: space.xl, paddingVertical: 48 },
  compact: { padding: space.lg },
  tile: { width: 72, height: 72, alignItems: 'center', justifyContent: 'center', borderRadius: radius.sheet },
  smallTile: { width: 48, height: 48, borderRadius: radius.card },
  words: { maxWidth: 320 },
  bone: { height: 12, borderRadius: radius.pill, backgroundColor: palette.neutral.tint },
  face: { width: 48, height: 48 },
}));
