import type { ModuleJobs } from '../../jobs/job';
import { deliverAnnouncementsJob } from './deliver-announcements';
import { sendPushJob } from './send-push';

export const notificationJobs: ModuleJobs = { queued: [deliverAnnouncementsJob, sendPushJob], periodic: [] };
