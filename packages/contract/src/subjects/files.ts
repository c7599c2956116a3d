import { z } from 'zod';
import { id, idParams, instant } from '../core/fields';
import { defineRoutes } from '../core/route';

export const storedFile = z.object({ id, name: z.string(), content_type: z.string(), size: z.int() });
export type StoredFile = z.infer<typeof storedFile>;

export const fileRoutes = defineRoutes({
  getFileLink: {
    method: 'GET',
    path: '/files/:id/link',
    summary: "Get a signed, expiring URL for a file, relative to the server's address",
    access: 'member',
    params: idParams,
    response: z.object({ url: z.string(), expires_at: instant }),
  },
});
