import { LIMITS, type Answer, type Candidate } from '@hiredeck/contract';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure, reportFailure } from '@/api';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Flow';
import { IconButton } from '@/components/IconButton';
import { OptionSheet } from '@/components/OptionSheet';
import { PromptSheet } from '@/components/PromptSheet';
import { SectionCard } from '@/components/SectionCard';
import { Text } from '@/components/Text';
import { openFile } from '../api/openFile';
import { recordAnswer } from '../api/writes';

export function AnswersCard({ candidate }: { candidate: Candidate }): ReactElement {
  const { t } = useTranslation('candidate');
  return (
    <SectionCard title={t('answers.title')} icon={MessageSquareText}>
      <Column>
        {candidate.answers.map((answer) => (
          <AnswerRow
            key={answer.id}
            answer={answer}
            onSave={(text) => recordAnswer(candidate, answer.question_id, text)}
          />
        ))}
      </Column>
    </SectionCard>
  );
}

function AnswerRow({
  answer,
  onSave,
}: {
  answer: Answer;
  onSave: (text: string) => Promise<void>;
}): ReactElement {
  const { t } = useTranslation('candidate');
  const [isEditing, setEditing] = useState(false);
  const { question, type, text, video_file_id: videoId } = answer;
  const choices = (['yes', 'no'] as const).map((value) => ({
    value: String(value),
    label: t(`answers.${value}`),
  }));
  const shown = type === 'yes_no' ? choices.find(({ value }) => value === text)?.label : text;
  const sheet = {
    visible: isEditing,
    title: t('answers.sheet'),
    subtitle: question,
    onClose: () => setEditing(false),
  };
  return (
    <Row align="flex-start">
      <Column grow gap="xxs">
        <Text variant="secondary">{question}</Text>
        {shown ? <Text selectable>{shown}</Text> : null}
        {videoId ? (
          <Button compact variant="tinted" label={t('answers.video')} onPress={() => openFile(videoId)} />
        ) : null}
        {!shown && !videoId && <Text tone="soft">{t('answers.none')}</Text>}
      </Column>
      <IconButton
        variant="plain"
        icon={Pencil}
        label={t('answers.edit', { question })}
        onPress={() => setEditing(true)}
      />
      {type === 'yes_no' ? (
        <OptionSheet
          {...sheet}
          options={choices}
          value={text}
          onChange={(value) => void onSave(value).catch(reportFailure)}
        />
      ) : (
        <PromptSheet
          {...sheet}
          multiline
          optional
          label={t('answers.field')}
          initialValue={text ?? ''}
          maxLength={LIMITS.answerCharacters}
          describeError={describeFailure}
          onSubmit={onSave}
        />
      )}
    </Row>
  );
}
