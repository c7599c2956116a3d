import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { size, space } from '@/theme/tokens';
import { Button, type LabelledAction } from './Button';
import { Card } from './Card';
import { Column, Row } from './Flow';
import { Glyph } from './Glyph';
import { Text } from './Text';

interface SectionCardProps {
  title: string;
  icon?: LucideIcon;
  action?: LabelledAction;
  trailing?: ReactNode;
  /** No padding around the children, for rows. */
  flush?: boolean;
  needsAction?: boolean;
  children: ReactNode;
}

export function SectionCard({
  title,
  icon,
  action,
  trailing,
  flush,
  needsAction,
  children,
}: SectionCardProps): ReactElement {
  return (
    <Card flush needsAction={needsAction}>
      <Row
        style={{
          minHeight: size.target,
          marginTop: space.xs,
          paddingLeft: 14,
          paddingRight: action ? space.xxs : 14,
        }}
      >
        {icon && <Glyph icon={icon} tone="accent" size={18} />}
        <Text role="heading" aria-level={2} variant="heading" style={{ flex: 1 }}>
          {title}
        </Text>
        {trailing}
        {action && <Button compact variant="plain" {...action} />}
      </Row>
      {flush ? children : <Column style={{ padding: 14, paddingTop: space.xs }}>{children}</Column>}
    </Card>
  );
}
