import type { ModuleJobs } from '../../jobs/job';

export const teamJobs: ModuleJobs = { queued: [], periodic: [] };
