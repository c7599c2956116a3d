import type { noteRoutes } from '@hiredeck/contract';
import type { ServerModule } from '../../platform/module';
import { addNote } from './addNote';

export const notesModule: ServerModule<typeof noteRoutes> = {
  handlers: { addNote: (ctx, { body }) => addNote(ctx, body) },
};
