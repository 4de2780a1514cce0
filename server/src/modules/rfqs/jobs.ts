import type { ModuleJobs } from '../../jobs/job';

export const rfqJobs: ModuleJobs = { queued: [], periodic: [] };
