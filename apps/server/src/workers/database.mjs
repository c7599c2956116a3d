import { register } from 'tsx/esm/api';

register();
await import('./database.worker.ts');
