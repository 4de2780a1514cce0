import { addMilliseconds, DAY_MS } from '@dhuri/domain';
import { lt, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context';
import { runInTransaction, type Transaction } from '../../db/database';
import { files } from '../../db/schema/files';
import { enqueueJob, type Job } from '../../jobs/job';
import { getStorageKey } from './stored-files';

/** An upload may wait this long in a saved draft before a record refers to it. */
const UNATTACHED_FILE_LIFETIME_MS = 90 * DAY_MS;

export const removeFileContentsJob: Job<{ fileIds: string[] }> = {
  name: 'remove_file_contents',
  maxAttempts: 20,
  async run({ storage }, { fileIds }) {
    for (const fileId of fileIds) await storage.remove(getStorageKey(fileId));
  },
};

/** Deletes the rows that match `condition`, and their content once the transaction commits. */
export async function deleteFiles(tx: Transaction, condition: SQL): Promise<void> {
  const deletedFiles = await tx.delete(files).where(condition).returning({ id: files.id });
  if (deletedFiles.length > 0)
    await enqueueJob(tx, removeFileContentsJob, { fileIds: deletedFiles.map((file) => file.id) });
}

export async function deleteUnattachedFiles({ db, clock }: Context): Promise<void> {
  const cutoff = addMilliseconds(clock.now(), -UNATTACHED_FILE_LIFETIME_MS);
  await runInTransaction(db, (tx) => deleteFiles(tx, sql`not ${files.isAttached} and ${lt(files.createdAt, cutoff)}`));
}
