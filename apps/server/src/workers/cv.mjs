import { register } from 'tsx/esm/api';

register();
await import('./cv.worker.ts');
