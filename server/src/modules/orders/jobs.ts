import type { ModuleJobs } from '../../jobs/job';
import { expireOrders } from './expire-orders';

export const orderJobs: ModuleJobs = { queued: [], periodic: [{ name: 'expire_orders', run: expireOrders }] };
