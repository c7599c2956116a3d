import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabPage } from '@/components/TabPage';

export default function JobsTab(): ReactElement {
  const { t } = useTranslation();
  return <TabPage title={t('tabs.jobs')}>{null}</TabPage>;
}
