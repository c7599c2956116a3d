import type { AccountEvents } from './subjects/accounts';
import type { AutomationEvents } from './subjects/automations';
import type { BatchEvents } from './subjects/batches';
import type { CandidateEvents } from './subjects/candidates';
import type { FeedbackEvents } from './subjects/feedback';
import type { InterviewEvents } from './subjects/interviews';
import type { JobEvents } from './subjects/jobs';
import type { MemberEvents } from './subjects/members';
import type { MessageEvents } from './subjects/messages';
import type { NoteEvents } from './subjects/notes';
import type { NotificationEvents } from './subjects/notifications';
import type { PostingEvents } from './subjects/postings';
import type { StageEvents } from './subjects/stages';
import type { TagEvents } from './subjects/tags';
import type { TaskEvents } from './subjects/tasks';
import type { TemplateEvents } from './subjects/templates';
import type { ViewEvents } from './subjects/views';

/** Everything that the server records as history, by type, with the data that each carries. */
export type HistoryEvents = AccountEvents &
  AutomationEvents &
  BatchEvents &
  CandidateEvents &
  FeedbackEvents &
  InterviewEvents &
  JobEvents &
  MemberEvents &
  MessageEvents &
  NoteEvents &
  NotificationEvents &
  PostingEvents &
  StageEvents &
  TagEvents &
  TaskEvents &
  TemplateEvents &
  ViewEvents;

export type HistoryEventType = keyof HistoryEvents;

/** What set a change off. Only the first two fire automation triggers. */
export type EventCause = 'member' | 'candidate' | 'automation' | 'import' | 'undo' | 'system';
