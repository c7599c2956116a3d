export const interviews = {
  title: 'Scheduling isn’t available yet',
  message: 'Arrange interviews in your calendar, and keep your notes on the candidate.',
  action: 'Go to Candidates',
} as const;
