import type { ModuleJobs } from '../../jobs/job';
import { payRefundJob } from './refunds';

export const paymentJobs: ModuleJobs = { queued: [payRefundJob], periodic: [] };
