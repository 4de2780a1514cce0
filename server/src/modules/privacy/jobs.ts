import type { ModuleJobs } from '../../jobs/job';
import { completeWaitingDeletions } from './complete-deletion';
import { eraseUserDataJob } from './erase-user-data';

export const privacyJobs: ModuleJobs = {
  queued: [eraseUserDataJob],
  periodic: [{ name: 'complete_waiting_deletions', run: completeWaitingDeletions }],
};
