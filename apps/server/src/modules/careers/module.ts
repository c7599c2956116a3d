import type { ServerModule } from '../../platform/module';
import { registerCareersPages } from './pages';

export const careersModule: ServerModule = { handlers: {}, pages: registerCareersPages };
