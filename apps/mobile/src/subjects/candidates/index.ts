export { FitBadge } from './FitBadge';
export { fullName } from './fullName';
export { moveCandidate, useQueuedMoves } from './moves';
