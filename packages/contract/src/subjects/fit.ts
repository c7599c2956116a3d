import { z } from 'zod';
import { idParams, line, text } from '../core/fields';
import { pageOf } from '../core/lists';
import { defineRoutes } from '../core/route';
import { requirement } from './requirements';

const points = { points: z.int(), max_points: z.int() };
const evidence = z.object({
  text: z.string(),
  highlights: z.array(z.object({ start: z.int(), end: z.int() })),
});

export const fitBreakdown = z.object({
  score: z.int(),
  requirements: z.array(
    z.object({ label: z.string(), must_have: z.boolean(), ...points, evidence: z.array(evidence) }),
  ),
  answers: z.object({ answered: z.int(), asked: z.int(), ...points }),
});
export type FitBreakdown = z.infer<typeof fitBreakdown>;

export const fitRoutes = defineRoutes({
  suggestJobRequirements: {
    method: 'POST',
    path: '/requirements/suggestions',
    summary: "Suggest requirements from a job's title and description",
    access: 'admin',
    body: z.object({ title: line(0, 120), description: text(0, 30_000) }),
    response: pageOf(requirement),
  },
  explainScore: {
    method: 'GET',
    path: '/candidates/:id/fit',
    summary: "Break a candidate's score into points that add up to it; null while they have none",
    access: 'member',
    params: idParams,
    response: z.object({ breakdown: fitBreakdown.nullable() }),
  },
});
