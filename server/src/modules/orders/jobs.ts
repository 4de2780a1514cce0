import type { ModuleJobs } from '../../jobs/job';

export const orderJobs: ModuleJobs = { queued: [], periodic: [] };
