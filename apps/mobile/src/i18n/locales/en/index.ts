import { automations } from './automations';
import { candidate } from './candidate';
import { candidates } from './candidates';
import { common } from './common';
import { dashboard } from './dashboard';
import { feedback } from './feedback';
import { fit } from './fit';
import { interviews } from './interviews';
import { jobs } from './jobs';
import { me } from './me';
import { messages } from './messages';
import { notes } from './notes';
import { notifications } from './notifications';
import { outbox } from './outbox';
import { review } from './review';
import { security } from './security';
import { settings } from './settings';
import { signIn } from './signIn';
import { tags } from './tags';
import { tasks } from './tasks';
import { templates } from './templates';
import { transfer } from './transfer';
import { uploads } from './uploads';

export const en = {
  common,
  signIn,
  outbox,
  me,
  settings,
  security,
  dashboard,
  jobs,
  candidates,
  candidate,
  fit,
  tags,
  review,
  uploads,
  messages,
  templates,
  automations,
  tasks,
  notifications,
  notes,
  interviews,
  feedback,
  transfer,
} as const;
