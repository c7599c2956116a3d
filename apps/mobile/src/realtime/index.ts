export { onPush } from './liveUpdates';
