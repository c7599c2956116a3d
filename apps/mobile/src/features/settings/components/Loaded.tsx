import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { describeFailure } from '@/api';
import { FailureView, SkeletonView } from '@/components/StateViews';

export function Loaded<Data>({
  query,
  children,
}: {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}): ReactNode {
  if (query.data) return children(query.data);
  if (!query.error) return <SkeletonView />;
  return <FailureView compact message={describeFailure(query.error)} onRetry={() => void query.refetch()} />;
}
