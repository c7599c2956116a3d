import type { ReactElement, ReactNode } from 'react';
import { space } from '@/theme/tokens';
import { IconButton, type IconButtonProps } from './IconButton';
import { Page, type PageProps } from './Page';
import { Column, Row } from './Flow';
import { Text } from './Text';

interface TabPageProps extends PageProps {
  title: string;
  /** A small line above the title, which then shrinks to make room. */
  eyebrow?: string;
  leading?: ReactNode;
  /** The screen's main action, as the violet square. */
  action?: IconButtonProps;
  /** Lesser icon buttons, before the main one. */
  actions?: ReactNode;
}

export function TabPage({ title, eyebrow, leading, action, actions, ...page }: TabPageProps): ReactElement {
  const header = (
    <Row gap="md" style={{ minHeight: 48, marginTop: space.xs }}>
      {leading}
      <Column grow gap="xxs">
        {eyebrow ? (
          <Text variant="caption" numberOfLines={1}>
            {eyebrow}
          </Text>
        ) : null}
        <Text
          role="heading"
          aria-level={1}
          variant={eyebrow ? 'title' : 'display'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
        >
          {title}
        </Text>
      </Column>
      <Row gap="xs">
        {actions}
        {action && <IconButton variant="filled" {...action} />}
      </Row>
    </Row>
  );
  return <Page header={header} {...page} />;
}
