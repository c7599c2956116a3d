import type { AccountEvents } from './subjects/accounts';
import type { CandidateEvents } from './subjects/candidates';
import type { JobEvents } from './subjects/jobs';
import type { MemberEvents } from './subjects/members';
import type { NoteEvents } from './subjects/notes';
import type { PostingEvents } from './subjects/postings';
import type { StageEvents } from './subjects/stages';
import type { TagEvents } from './subjects/tags';

/** Everything that the server records as history, by type, with the data that each carries. */
export type HistoryEvents = AccountEvents &
  CandidateEvents &
  JobEvents &
  MemberEvents &
  NoteEvents &
  PostingEvents &
  StageEvents &
  TagEvents;

export type HistoryEventType = keyof HistoryEvents;

/** What set a change off. Only the first two fire automation triggers. */
export type EventCause = 'member' | 'candidate' | 'automation' | 'import' | 'undo' | 'system';
