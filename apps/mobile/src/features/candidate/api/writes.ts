import type { Candidate, Stage } from '@hiredeck/contract';
import { newId, pickDocuments, reportFailure } from '@/api';
import { askToConfirm } from '@/components/confirm';
import { showToast } from '@/components/toast';
import { i18n } from '@/i18n/i18n';
import { enqueue } from '@/offline';
import { fullName, moveCandidate } from '@/subjects/candidates';
import { CV_TYPES } from '@/subjects/candidates/cvTypes';

const t = i18n.getFixedT(null, 'candidate');

export async function addNote(candidate: Candidate, body: string): Promise<void> {
  const id = newId();
  const label = t('note.label', { name: fullName(candidate) });
  await enqueue(
    'addNote',
    { body: { id, candidate_id: candidate.id, body } },
    { label, records: [id], text: body },
  );
}

export async function recordAnswer(candidate: Candidate, question_id: string, text: string): Promise<void> {
  const { id } = candidate;
  const label = t('answers.label', { name: fullName(candidate) });
  await enqueue(
    'recordAnswers',
    { params: { id }, body: { answers: [{ question_id, text }] } },
    { label, records: [id], text },
  );
}

export async function chooseCv(candidate: Candidate): Promise<void> {
  const [file] = await pickDocuments({ types: CV_TYPES });
  if (!file) return;
  const question = {
    title: t('cv.confirmTitle'),
    message: t('cv.confirmMessage', { file: file.name }),
    confirmLabel: t('cv.replace'),
  };
  if ((candidate.cv_file || candidate.cv_text) && !(await askToConfirm(question))) return;
  const { id } = candidate;
  await enqueue(
    'replaceCv',
    { params: { id }, body: {} },
    { label: t('cv.label', { name: fullName(candidate) }), records: [id], file },
  );
}

export async function adoptRepeat(candidate: Candidate, repeat_id: string): Promise<void> {
  const question = {
    title: t('feed.adoptTitle'),
    message: t('feed.adoptMessage'),
    confirmLabel: t('cv.replace'),
  };
  if (!(await askToConfirm(question))) return;
  const { id } = candidate;
  const label = t('feed.adoptLabel', { name: fullName(candidate) });
  await enqueue('adoptRepeat', { params: { id }, body: { repeat_id } }, { label, records: [id, repeat_id] });
}

export function moveAndTell(candidate: Candidate, stage: Stage, rejectedReason?: string): void {
  moveCandidate(candidate, stage, rejectedReason)
    .then(async ({ outcome }) => {
      if ((await outcome).status === 'sent')
        showToast({ message: t('move.done', { stage: stage.name }), tone: 'good' });
    })
    .catch(reportFailure);
}
