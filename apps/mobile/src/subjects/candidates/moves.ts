import type { CandidateSummary, Stage } from '@hiredeck/contract';
import { useCallback } from 'react';
import { i18n } from '@/i18n/i18n';
import { enqueue, useQueuedWrites, type QueuedWrite, type Receipt } from '@/offline';
import { fullName } from './fullName';

type Movable = Pick<CandidateSummary, 'id' | 'stage_id' | 'stage_version'>;

export function moveCandidate(
  candidate: Movable & Pick<CandidateSummary, 'first_name' | 'last_name'>,
  stage: Pick<Stage, 'id' | 'name'>,
  rejectedReason?: string,
): Promise<Receipt<'changeCandidate'>> {
  const { id, stage_version } = candidate;
  return enqueue(
    'changeCandidate',
    { params: { id }, body: { stage_id: stage.id, stage_version, rejected_reason: rejectedReason } },
    {
      label: i18n.t('candidate:move.label', { name: fullName(candidate), stage: stage.name }),
      records: [id],
    },
  );
}

/** Keeps the version that the server last gave: the write rule raises it as each move is answered. */
function withMove<Row extends Movable>(row: Row, { request, result }: QueuedWrite<'changeCandidate'>): Row {
  const { stage_id, rejected_reason = null } = request.body;
  if (request.params.id !== row.id || !stage_id) return row;
  const isCaughtUp = result !== undefined && row.stage_version >= result.stage_version;
  return isCaughtUp ? row : { ...row, stage_id, rejected_reason };
}

/** Gives a function that shows a candidate in the stage that this device last moved them to. */
export function useQueuedMoves(query = { dataUpdatedAt: 0 }): <Row extends Movable>(candidate: Row) => Row {
  const moves = useQueuedWrites(['changeCandidate'], query);
  return useCallback(
    <Row extends Movable>(candidate: Row) => moves.reduce<Row>(withMove, candidate),
    [moves],
  );
}
