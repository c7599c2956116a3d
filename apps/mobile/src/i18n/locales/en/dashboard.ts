export const dashboard = {
  openJobs: 'Open jobs',
  candidates: 'Candidates',
  job: 'Job',
  allJobs: 'All jobs',
  stages: 'Candidates by stage',
  recent: 'Applications in the last 30 days',
  start: 'Publish a job to start receiving applications.',
  toJobs: 'Go to Jobs',
  simulate: 'Simulate an applicant',
  applied: '{{name}} applied.',
} as const;
