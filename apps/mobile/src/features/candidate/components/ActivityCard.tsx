import type { ActivityItem, Candidate } from '@hiredeck/contract';
import type { TFunction } from 'i18next';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import FileText from 'lucide-react-native/icons/file-text';
import Inbox from 'lucide-react-native/icons/inbox';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { reportFailure } from '@/api';
import { IconTile } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Flow';
import { PendingMark } from '@/components/PendingMark';
import { Text } from '@/components/Text';
import { formatAgo } from '@/lib/dates';
import { useIsPending } from '@/offline';
import { adoptRepeat } from '../api/writes';

const ICONS = {
  applied: Inbox,
  reapplied: Inbox,
  moved: ArrowRight,
  note: NotebookPen,
  edited: Pencil,
  answered: Pencil,
  cv_replaced: FileText,
  repeat_adopted: FileText,
};

function wordingOf(item: ActivityItem, t: TFunction<'candidate'>): string {
  switch (item.kind) {
    case 'note':
      return item.body;
    case 'applied':
      return t('feed.applied', { source: item.source });
    case 'moved':
      if (item.from_stage_name === item.to_stage_name) return t('feed.reasonChanged');
      return t('feed.moved', { from: item.from_stage_name, to: item.to_stage_name });
    default:
      return t(`feed.${item.kind}`);
  }
}

interface ActivityCardProps {
  candidate: Candidate;
  item: ActivityItem;
  mayAdopt: boolean;
}

export function ActivityCard({ candidate, item, mayAdopt }: ActivityCardProps): ReactElement {
  const { t } = useTranslation('candidate');
  const isPending = useIsPending(item.kind === 'reapplied' ? item.repeat_id : item.id);
  const when = formatAgo(item.created_at);
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconTile icon={ICONS[item.kind]} tone={item.kind === 'note' ? 'accent' : 'neutral'} />
        <Column grow gap="xs">
          <Text selectable>{wordingOf(item, t)}</Text>
          {item.kind === 'moved' && item.rejected_reason ? (
            <Text variant="secondary">{t('reject.reason', { reason: item.rejected_reason })}</Text>
          ) : null}
          <Text variant="caption">
            {item.actor_name ? t('feed.byline', { name: item.actor_name, when }) : when}
          </Text>
          {isPending && (
            <Row>
              <PendingMark />
            </Row>
          )}
          {item.kind === 'reapplied' && item.has_new_material && mayAdopt && !isPending && (
            <Button
              compact
              variant="tinted"
              label={t('feed.adopt')}
              onPress={() => void adoptRepeat(candidate, item.repeat_id).catch(reportFailure)}
            />
          )}
        </Column>
      </Row>
    </Card>
  );
}
