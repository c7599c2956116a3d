import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabPage } from '@/components/TabPage';

export default function MeTab(): ReactElement {
  const { t } = useTranslation();
  return <TabPage title={t('tabs.me')}>{null}</TabPage>;
}
