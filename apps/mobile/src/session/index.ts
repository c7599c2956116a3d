export { forgetSession, signOut, switchWorkspace } from './actions';
export { useAccount, useMayCall, useMe, type WorkspaceAccount } from './sessionStore';
export { useServerInfo } from './useServerInfo';
export { LocalModeMark } from './LocalModeMark';
