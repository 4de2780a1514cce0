import { mkdir, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { Option } from 'commander';
import type { Context } from '../context';
import { listAttachments, readFileContent } from '../modules/files/stored-files';
import type { CliRuntime } from './cli';

interface AttachmentRequest {
  /** Of the claim or ticket. It starts each file name. */
  reference: string;
  fileIds: string[];
  /** Nothing is saved without it. */
  directory: string | undefined;
}

export function createSaveOption(): Option {
  return new Option('--save-attachments <directory>', 'copy the attached files into this directory');
}

/** Returns the paths that it wrote. Of the name that a user gave a file, only the extension is used. */
export async function saveAttachments(
  runtime: CliRuntime,
  context: Context,
  { reference, fileIds, directory }: AttachmentRequest,
): Promise<string[]> {
  if (directory === undefined) return [];
  const outputDirectory = resolve(runtime.workingDirectory, directory);
  await mkdir(outputDirectory, { recursive: true });

  const attachments = await listAttachments(context.db, fileIds, '');
  return Promise.all(
    attachments.map(async ({ id, name }, index) => {
      const path = join(outputDirectory, `${reference}-${index + 1}${/\.\w+$/.exec(name)?.[0] ?? ''}`);
      await writeFile(path, await readFileContent(context, id));
      return path;
    }),
  );
}
