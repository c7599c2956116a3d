import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { reportFailure } from '@/api';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { askToConfirm } from '@/components/confirm';
import { Column, Row } from '@/components/Flow';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast';
import { retryWrite, withdrawWrite } from '@/offline';
import type { Entry } from '@/offline/queue/entry';

const TONES = { waiting: 'neutral', blocked: 'neutral', held: 'caution', refused: 'bad' } as const;

export function UnsentCard({ entry, state }: { entry: Entry; state: keyof typeof TONES }): ReactElement {
  const { t } = useTranslation(['outbox', 'common']);
  const { id, label, text, file, problem } = entry;
  const needsAction = state === 'held' || state === 'refused';
  const reasons = {
    waiting: undefined,
    blocked: t('blockedReason'),
    held: t('heldReason'),
    refused: problem?.message,
  };

  async function discard(): Promise<void> {
    const agreed = await askToConfirm({
      title: t('discardTitle'),
      message: t('discardMessage', { label }),
      confirmLabel: t('discard'),
      destructive: true,
    });
    if (agreed && !(await withdrawWrite(id))) showToast({ message: t('tooLate') });
  }

  async function copy(): Promise<void> {
    if (await setStringAsync(text ?? '')) showToast({ message: t('copied'), tone: 'good' });
  }

  const action = (
    name: string,
    run: () => Promise<void>,
    variant: 'tinted' | 'outlined' | 'danger',
  ): ReactElement => (
    <Button
      compact
      variant={variant}
      label={name}
      aria-label={t('common:labelled', { label: name, value: label })}
      onPress={() => void run().catch(reportFailure)}
    />
  );

  return (
    <Card needsAction={needsAction}>
      <Column gap="sm">
        <Row align="flex-start">
          <Column grow>
            <Text variant="heading">{label}</Text>
          </Column>
          <Badge label={t(`state.${state}`)} tone={TONES[state]} />
        </Row>
        {text ? (
          <Text selectable numberOfLines={8}>
            {text}
          </Text>
        ) : null}
        {file ? <Text variant="secondary">{file.name}</Text> : null}
        {reasons[state] ? (
          <Text variant="secondary" tone={TONES[state]}>
            {reasons[state]}
          </Text>
        ) : null}
        <Row wrap>
          {needsAction &&
            action(t(state === 'held' ? 'sendAnyway' : 'common:retry'), () => retryWrite(id), 'tinted')}
          {text ? action(t('copy'), copy, 'outlined') : null}
          {(needsAction || !entry.attempted) && action(t('discard'), discard, 'danger')}
        </Row>
      </Column>
    </Card>
  );
}
