import { Presets, SingleBar } from 'cli-progress';
import type { CliRuntime } from './cli';

const STEP_COUNT = 1000;

/** Draws a bar on standard error while `work` runs. cli-progress draws nothing unless that is a terminal. */
export async function showProgress<Result>(
  { stderr }: CliRuntime,
  label: string,
  work: (onProgress: (fraction: number) => void) => Promise<Result>,
): Promise<Result> {
  const format = `${label} {bar} {percentage}% {duration_formatted}`;
  const bar = new SingleBar({ stream: stderr, format, linewrap: true }, Presets.shades_classic);
  bar.start(STEP_COUNT, 0);
  try {
    return await work((fraction) => bar.update(Math.round(fraction * STEP_COUNT)));
  } finally {
    bar.stop();
  }
}
