export { OutboxScreen as default } from '@/features/outbox/screens/OutboxScreen';
