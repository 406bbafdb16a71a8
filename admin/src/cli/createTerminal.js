// Writes a command's results, warnings and progress.
import { SingleBar } from 'cli-progress'

const MIN_PROGRESS_TOTAL = 20

/** Results go to `stdout`. Warnings, errors and the progress bar go to `stderr`, so that results can be piped. */
export function createTerminal({ stdout, stderr }) {
  return {
    printLine: (line) => stdout.write(`${line}\n`),
    printError: (message) => stderr.write(`${message}\n`),
    printWarnings: (warnings) => warnings.forEach((warning) => stderr.write(`Warning: ${warning}\n`)),

    /** Runs `task(onProgress)`, which calls `onProgress(count)` until the counts add up to `total`. */
    async showProgress(label, total, task) {
      const bar = new SingleBar({ stream: stderr, format: `${label} {bar} {value}/{total}`, noTTYOutput: true })
      if (total >= MIN_PROGRESS_TOTAL) bar.start(total, 0)
      try {
        await task((count) => bar.increment(count))
      } finally {
        bar.stop()
      }
    },
  }
}
