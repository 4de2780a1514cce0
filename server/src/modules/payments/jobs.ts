import type { ModuleJobs } from '../../jobs/job';

export const paymentJobs: ModuleJobs = { queued: [], periodic: [] };
