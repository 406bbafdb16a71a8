// Prints the last line of an import.

/** `writeCount` is the number of new and changed records together. */
export function printImportSummary(terminal, label, { writeCount, newCount, unchangedCount, missingCount, isDryRun }) {
  const counts = `${newCount} new, ${writeCount - newCount} changed, ${unchangedCount} unchanged`
  const dryRunNote = isDryRun ? ' This was a dry run: nothing was written.' : ''
  terminal.printLine(`${label}: ${counts}, ${missingCount} not in the sheet.${dryRunNote}`)
}
