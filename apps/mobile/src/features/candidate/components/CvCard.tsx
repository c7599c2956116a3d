import type { Candidate } from '@hiredeck/contract';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { reportFailure } from '@/api';
import { Button } from '@/components/Button';
import { Column } from '@/components/Flow';
import { LinkRow } from '@/components/Rows';
import { SectionCard } from '@/components/SectionCard';
import { Text } from '@/components/Text';
import { openFile } from '../api/openFile';
import { chooseCv } from '../api/writes';

const PREVIEW_CHARACTERS = 600;

export function CvCard({ candidate }: { candidate: Candidate }): ReactElement {
  const { t } = useTranslation('candidate');
  const [isExpanded, setExpanded] = useState(false);
  const file = candidate.cv_file;
  const text = candidate.cv_text ?? '';
  const hasCv = file !== null || text !== '';
  const isLong = text.length > PREVIEW_CHARACTERS;
  const action = {
    label: t(hasCv ? 'cv.replace' : 'cv.add'),
    onPress: () => void chooseCv(candidate).catch(reportFailure),
  };
  return (
    <SectionCard title={t('cv.title')} icon={FileText} action={action}>
      <Column gap="sm">
        {!hasCv && <Text tone="soft">{t('cv.none')}</Text>}
        {file && (
          <LinkRow
            bare
            icon={ExternalLink}
            label={file.name}
            detail={t('cv.open')}
            onPress={() => openFile(file.id)}
          />
        )}
        {text ? (
          <Text selectable>{isLong && !isExpanded ? `${text.slice(0, PREVIEW_CHARACTERS)}…` : text}</Text>
        ) : null}
        {isLong && (
          <Button
            variant="plain"
            label={t(isExpanded ? 'cv.showLess' : 'cv.showAll')}
            onPress={() => setExpanded(!isExpanded)}
          />
        )}
      </Column>
    </SectionCard>
  );
}
