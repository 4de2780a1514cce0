import type { ModuleJobs } from '../../jobs/job';
import { deleteUnattachedFiles, removeFileContentsJob } from './delete-files';

export const fileJobs: ModuleJobs = {
  queued: [removeFileContentsJob],
  periodic: [{ name: 'delete_unattached_files', run: deleteUnattachedFiles }],
};
