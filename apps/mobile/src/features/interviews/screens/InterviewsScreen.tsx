import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { TabPage } from '@/components/TabPage';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { EmptyView } from '@/components/StateViews';

export function InterviewsScreen(): ReactElement {
  const { t } = useTranslation(['interviews', 'common']);
  return (
    <TabPage title={t('common:tabs.interviews')}>
      <EmptyView
        icon={Calendar}
        title={t('title')}
        message={t('message')}
        action={{ label: t('action'), onPress: () => router.navigate('/candidates') }}
      />
    </TabPage>
  );
}
