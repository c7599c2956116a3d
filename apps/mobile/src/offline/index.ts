export { enqueue, retryWrite, withdrawWrite, type Receipt, type WriteDetails } from './enqueue';
export { useFolded, useIsOnline, useIsPending, useQueuedWrites, useServerId, type Folds } from './hooks';
export type { Outcome } from './queue/entry';
export { registerWriteRule, type ConflictNotice, type QueuedWrite } from './writeRules';
