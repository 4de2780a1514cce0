import type { ModuleJobs } from '../../jobs/job';
import { expireRfqsAndQuotes } from './expire-rfqs';

export const rfqJobs: ModuleJobs = {
  queued: [],
  periodic: [{ name: 'expire_rfqs_and_quotes', run: expireRfqsAndQuotes }],
};
