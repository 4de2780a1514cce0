import { authJobs } from '../modules/auth/jobs';
import { fileJobs } from '../modules/files/jobs';
import { notificationJobs } from '../modules/notifications/jobs';
import { orderJobs } from '../modules/orders/jobs';
import { paymentJobs } from '../modules/payments/jobs';
import { privacyJobs } from '../modules/privacy/jobs';
import { rfqJobs } from '../modules/rfqs/jobs';
import { teamJobs } from '../modules/team/jobs';
import { maintenanceJobs } from './maintenance';

const MODULE_JOBS = [
  maintenanceJobs,
  authJobs,
  fileJobs,
  notificationJobs,
  orderJobs,
  paymentJobs,
  rfqJobs,
  teamJobs,
  privacyJobs,
];

export const QUEUED_JOBS = MODULE_JOBS.flatMap((jobs) => jobs.queued);
export const PERIODIC_JOBS = MODULE_JOBS.flatMap((jobs) => jobs.periodic);
