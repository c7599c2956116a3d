import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePalette } from '@/theme/styles';
import { radius, size, space } from '@/theme/tokens';
import type { LabelledAction } from './Button';
import { Glyph } from './Glyph';
import { IconButton } from './IconButton';
import { Column, Row } from './Flow';
import { STATUS_ICONS } from './surface/ToastOutlet';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: keyof typeof STATUS_ICONS;
  icon?: LucideIcon;
  action?: LabelledAction;
  onDismiss?: () => void;
}

export function Notice({
  message,
  title,
  tone = 'accent',
  icon,
  action,
  onDismiss,
}: NoticeProps): ReactElement {
  const { t } = useTranslation();
  const backgroundColor = usePalette()[tone].tint;
  return (
    <Row
      role={tone === 'bad' ? 'alert' : 'status'}
      style={{
        backgroundColor,
        borderRadius: radius.field,
        paddingLeft: space.md,
        paddingRight: onDismiss ? 0 : space.md,
      }}
    >
      <Glyph icon={icon ?? STATUS_ICONS[tone]} tone={tone} size={18} />
      <Column grow gap="xxs" style={{ paddingVertical: space.md }}>
        {title ? (
          <Text variant="label" weight="700">
            {title}
          </Text>
        ) : null}
        <Text variant="secondary" tone="default">
          {message}
        </Text>
      </Column>
      {action && (
        <Tappable
          onPress={action.onPress}
          style={{ minHeight: size.target, minWidth: size.target, maxWidth: '35%', justifyContent: 'center' }}
        >
          <Text variant="label" weight="700" tone={tone} align="right">
            {action.label}
          </Text>
        </Tappable>
      )}
      {onDismiss && <IconButton icon={X} variant="quiet" label={t('dismiss')} onPress={onDismiss} />}
    </Row>
  );
}
