import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabPage } from '@/components/TabPage';

export default function InterviewsTab(): ReactElement {
  const { t } = useTranslation();
  return <TabPage title={t('tabs.interviews')}>{null}</TabPage>;
}
