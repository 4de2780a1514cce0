import type { ModuleJobs } from '../../jobs/job';

export const privacyJobs: ModuleJobs = { queued: [], periodic: [] };
