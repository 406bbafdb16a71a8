// Prints the last line of an import.

/** `counts` maps each label, such as "new", to a number. */
export function printImportSummary(terminal, { noun, counts, isDryRun }) {
  const countsText = Object.entries(counts)
    .map(([label, count]) => `${count} ${label}`)
    .join(', ')
  terminal.printLine(`${noun}: ${countsText}.${isDryRun ? ' This was a dry run: nothing was written.' : ''}`)
}
