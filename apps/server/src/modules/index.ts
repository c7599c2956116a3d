import type { ServerModule } from '../platform/module';
import { accountsModule } from './accounts/module';
import { activityModule } from './activity/module';
import { candidatesModule } from './candidates/module';
import { careersModule } from './careers/module';
import { dashboardModule } from './dashboard/module';
import { filesModule } from './files/module';
import { jobsModule } from './jobs/module';
import { membersModule } from './members/module';
import { notesModule } from './notes/module';
import { postingsModule } from './postings/module';
import { sampleModule } from './sample/module';
import { ensureSampleWorkspace } from './sample/seed';
import { scoringModule } from './scoring/module';
import { searchModule } from './search/module';
import { stagesModule } from './stages/module';
import { tagsModule } from './tags/module';

/** Listeners of one event run in this order. */
export const modules: ServerModule[] = [
  membersModule,
  accountsModule(ensureSampleWorkspace),
  stagesModule,
  tagsModule,
  filesModule,
  jobsModule,
  candidatesModule,
  scoringModule,
  notesModule,
  postingsModule,
  searchModule,
  activityModule,
  careersModule,
  dashboardModule,
  sampleModule,
];
