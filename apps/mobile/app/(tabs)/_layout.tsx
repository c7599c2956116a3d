import type { ReactElement } from 'react';
import { MainTabs } from '@/components/MainTabs';

export default function TabRoutes(): ReactElement {
  return <MainTabs />;
}
