export const settings = {
  role: { admin: 'Admin', member: 'Hiring manager' },
  members: {
    title: 'Members',
    make: { admin: 'Make an admin', member: 'Make a hiring manager' },
    remove: 'Remove from the workspace',
    removeTitle: 'Remove {{name}}?',
    removeMessage: 'They lose access at once. Their notes keep their name.',
  },
  invite: {
    title: 'Invite someone',
    submit: 'Invite',
    email: 'Email address',
    emailHint: 'No email is sent. Tell them to sign in with this address within 7 days.',
    role: 'Role',
    roleHint: 'A hiring manager sees only the jobs that they are put on.',
    pending: 'Invited',
    detail: '{{role}} · expires {{date}}',
    revoke: 'Revoke',
    revokeTitle: 'Revoke the invite for {{email}}?',
  },
  workspace: {
    title: 'Workspace',
    reasons: 'Rejection reasons',
    reasonsHint: 'One on each line. Your team picks from these when rejecting someone.',
  },
  devices: {
    title: 'Signed-in devices',
    current: 'This device',
    since: 'Signed in {{date}}',
    signOut: 'Sign out',
    signOutTitle: 'Sign {{device}} out?',
  },
} as const;
