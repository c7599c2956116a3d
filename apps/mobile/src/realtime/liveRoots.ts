import type { LiveEventName } from '@hiredeck/contract';
import { LIVE_ROOTS, type LiveRoot } from '@/api/queryClient';

const CANDIDATE_VIEWS = ['candidates', 'candidateCounts', 'candidate', 'activity'] as const;

/** What each socket event makes stale. */
export const ROOTS_BY_EVENT: Record<LiveEventName, readonly LiveRoot[]> = {
  'automation.updated': ['automations', 'templates', 'messages', 'activity'],
  // Nearly everything shows a candidate's name, or counts candidates.
  'candidate.updated': [
    ...CANDIDATE_VIEWS,
    'fit',
    'dashboard',
    'jobs',
    'stages',
    'tags',
    'views',
    'tasks',
    'messages',
    'interviews',
  ],
  'feedback.updated': [...CANDIDATE_VIEWS, 'feedback', 'interviews'],
  'interview.updated': ['interviews', 'feedback', 'candidate', 'activity', 'dashboard'],
  'invite.updated': ['invites', 'account'],
  // A job's managers decide who sees its candidates, and its requirements decide their scores.
  'job.updated': [
    ...CANDIDATE_VIEWS,
    'jobs',
    'postings',
    'fit',
    'dashboard',
    'tasks',
    'interviews',
    'automations',
  ],
  'member.updated': ['members', 'account', 'invites', 'jobs', 'tasks', 'automations', 'interviews'],
  'message.updated': ['messages', 'activity', 'candidate', 'automations', 'dashboard'],
  'note.updated': ['activity'],
  'notification.created': ['notifications'],
  'notification.updated': ['notifications'],
  'posting.updated': ['postings', 'jobs'],
  'stage.updated': [...CANDIDATE_VIEWS, 'stages', 'dashboard', 'jobs', 'automations', 'views'],
  'tag.updated': [...CANDIDATE_VIEWS, 'tags', 'views', 'automations'],
  'task.updated': ['tasks', 'dashboard', 'activity'],
  'template.updated': ['templates', 'automations'],
  'view.updated': ['views'],
  'workspace.updated': LIVE_ROOTS,
};
