import { candidateSummary } from '@hiredeck/contract';
import { reportFailure } from '@/api/failures';
import { i18n } from '@/i18n/i18n';
import { enqueue } from '@/offline/enqueue';
import { registerWriteRule, type QueuedWrite } from '@/offline/writeRules';

type Move = QueuedWrite<'changeCandidate'>;

const versioned = candidateSummary.pick({ stage_version: true });

function atVersion({ request }: Move, stage_version: number): Move['request'] {
  return { ...request, body: { ...request.body, stage_version } };
}

registerWriteRule('changeCandidate', {
  onConflict: (move, problem) => {
    const current = versioned.safeParse(problem.current).data;
    if (!current || !move.request.body.stage_id) return undefined;
    const moveAnyway = (): void => {
      const details = { label: move.label, records: move.records };
      enqueue('changeCandidate', atVersion(move, current.stage_version), details).catch(reportFailure);
    };
    return {
      message: problem.message,
      action: { label: i18n.t('candidate:move.anyway'), onPress: moveAnyway },
    };
  },
  rebase: ({ request, result }, later) => {
    const seen = request.body.stage_version;
    if (!result || seen === undefined || later.route !== 'changeCandidate') return undefined;
    const isFromSameVersion =
      later.request.params.id === request.params.id && later.request.body.stage_version === seen;
    return isFromSameVersion ? atVersion(later, result.stage_version) : undefined;
  },
});
