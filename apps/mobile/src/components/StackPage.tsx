import type { Href } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '@/lib/goBack';
import { size, space } from '@/theme/tokens';
import { Badge } from './Badge';
import { IconButton } from './IconButton';
import { Page, type PageProps } from './Page';
import { Column, Row } from './Flow';
import { Text } from './Text';

/** True beside a list, where a page has nothing to go back to. */
export const IsDetailPane = createContext(false);

export interface StackPageProps extends PageProps {
  title: string;
  subtitle?: string;
  count?: number;
  actions?: ReactNode;
  /** Where Back leads when a link opened this page. */
  backTo?: Href;
  onBack?: () => void;
  /** A cross in place of the chevron, for a page that slides up. */
  modal?: boolean;
}

export function StackPage({
  title,
  subtitle,
  count,
  actions,
  backTo,
  onBack,
  modal,
  ...page
}: StackPageProps): ReactElement {
  const { t } = useTranslation();
  const isDetailPane = useContext(IsDetailPane);
  const header = (
    <Row gap="xs" style={{ minHeight: size.target }}>
      {!isDetailPane && (
        <IconButton
          variant="plain"
          icon={modal ? X : ChevronLeft}
          label={t(modal ? 'close' : 'back')}
          onPress={onBack ?? (() => goBack(backTo))}
          style={{ marginLeft: -space.md }}
        />
      )}
      <Column grow gap="xxs">
        <Row>
          <Text role="heading" aria-level={1} variant="title" numberOfLines={1} style={{ flexShrink: 1 }}>
            {title}
          </Text>
          {count !== undefined && <Badge label={count.toLocaleString()} style={{ flexShrink: 0 }} />}
        </Row>
        {subtitle ? (
          <Text variant="caption" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {actions}
    </Row>
  );
  return <Page header={header} {...page} />;
}
