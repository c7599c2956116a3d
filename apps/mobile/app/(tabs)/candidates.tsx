import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabPage } from '@/components/TabPage';

export default function CandidatesTab(): ReactElement {
  const { t } = useTranslation();
  return <TabPage title={t('tabs.candidates')}>{null}</TabPage>;
}
