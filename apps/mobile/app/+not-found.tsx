import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/Page';
import { EmptyView } from '@/components/StateViews';

export default function UnknownRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page>
      <EmptyView
        icon={Compass}
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{ label: t('notFound.action'), onPress: () => router.replace('/') }}
      />
    </Page>
  );
}
