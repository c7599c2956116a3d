export const me = {
  theme: 'Theme',
  system: 'System',
  light: 'Light',
  dark: 'Dark',
  workspaces: 'Workspaces',
  join: 'Join {{name}}',
  newWorkspace: 'New workspace',
  outbox: 'Unsent changes',
  signOut: 'Sign out',
} as const;
