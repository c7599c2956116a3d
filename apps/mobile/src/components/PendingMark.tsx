import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from './Badge';

/** Marks a change that is saved on this device and has not reached the server. */
export function PendingMark(): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t('waitingToSync')} tone="caution" icon={CloudUpload} />;
}
