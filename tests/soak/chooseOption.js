// Maps a generated number to one of the options that exist when its step runs.

/** Returns undefined when `options` is empty. */
export function chooseOption(options, choice) {
  return options[choice % options.length]
}
