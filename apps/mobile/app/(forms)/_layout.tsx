export { FormStack as default } from '@/session/GroupStack';
