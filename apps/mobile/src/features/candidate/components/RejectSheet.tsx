import type { Candidate, Stage } from '@hiredeck/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '@/components/OptionSheet';
import { useAccount } from '@/session';
import { fullName } from '@/subjects/candidates';
import { moveAndTell } from '../api/writes';

interface RejectSheetProps {
  candidate: Candidate;
  stage: Stage;
  onClose: () => void;
}

export function RejectSheet({ candidate, stage, onClose }: RejectSheetProps): ReactElement {
  const { t } = useTranslation('candidate');
  const { workspace } = useAccount();
  return (
    <OptionSheet
      visible
      title={t('reject.title', { name: fullName(candidate) })}
      subtitle={t('reject.subtitle')}
      options={workspace.rejection_reasons.map((reason) => ({ value: reason, label: reason }))}
      value={null}
      onChange={(reason) => moveAndTell(candidate, stage, reason)}
      onClose={onClose}
    />
  );
}
