import { LIMITS, type Candidate } from '@hiredeck/contract';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '@/api';
import { ActionBar } from '@/components/ActionBar';
import { Button } from '@/components/Button';
import { PromptSheet } from '@/components/PromptSheet';
import { fullName } from '@/subjects/candidates';
import { useStages } from '../api/useStages';
import { addNote } from '../api/writes';
import { RejectSheet } from './RejectSheet';

export function CandidateActions({
  candidate,
  onNoteAdded,
}: {
  candidate: Candidate;
  onNoteAdded: () => void;
}): ReactElement {
  const { t } = useTranslation('candidate');
  const [sheet, setSheet] = useState<'note' | 'reject'>();
  const rejected = useStages().find(({ kind }) => kind === 'rejected');
  const close = (): void => setSheet(undefined);
  return (
    <>
      <ActionBar>
        {rejected && rejected.id !== candidate.stage_id && (
          <Button variant="danger" label={t('reject.action')} onPress={() => setSheet('reject')} />
        )}
        <Button grow icon={NotebookPen} label={t('note.add')} onPress={() => setSheet('note')} />
      </ActionBar>
      <PromptSheet
        multiline
        visible={sheet === 'note'}
        title={t('note.label', { name: fullName(candidate) })}
        label={t('note.field')}
        hint={t('note.hint')}
        maxLength={LIMITS.noteCharacters}
        describeError={describeFailure}
        onSubmit={(body) => addNote(candidate, body).then(onNoteAdded)}
        onClose={close}
      />
      {sheet === 'reject' && rejected && (
        <RejectSheet candidate={candidate} stage={rejected} onClose={close} />
      )}
    </>
  );
}
