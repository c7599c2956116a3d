import { defineRoutes } from '../core/route';
import { candidate } from './candidates';

export const sampleRoutes = defineRoutes({
  simulateApplicant: {
    method: 'POST',
    path: '/sample/applicants',
    summary: 'In the sample workspace, have a made-up person apply to an open job',
    access: 'member',
    write: 'online',
    status: 201,
    response: candidate,
  },
});
