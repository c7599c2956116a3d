export { DetailStack as default } from '@/session/GroupStack';
