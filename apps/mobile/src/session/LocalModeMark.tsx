import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';
import { useServerInfo } from './useServerInfo';

/** Shows only while the server runs with its stand-ins. */
export function LocalModeMark(): ReactElement | null {
  const { t } = useTranslation('signIn');
  const isLocal = useServerInfo().data?.mode === 'local';
  return isLocal ? <Badge tone="caution" icon={FlaskConical} label={t('local.mark')} /> : null;
}
