import { z } from 'zod';
import { id, instant, text } from '../core/fields';
import { LIMITS } from '../core/limits';
import { defineRoutes } from '../core/route';

export const note = z.object({
  id,
  candidate_id: id,
  author_id: id,
  body: z.string(),
  mentions: z.array(id),
  created_at: instant,
});
export type Note = z.infer<typeof note>;

export const noteInput = z.object({
  id: id.optional(),
  candidate_id: id,
  body: text(1, LIMITS.noteCharacters),
  mentions: z.array(id).max(50).default([]),
});

export interface NoteEvents {
  'note.added': { mentions: string[] };
}

export const noteRoutes = defineRoutes({
  addNote: {
    method: 'POST',
    path: '/notes',
    summary: 'Add a note to a candidate',
    access: 'member',
    write: 'queued',
    status: 201,
    body: noteInput,
    response: note,
  },
});
