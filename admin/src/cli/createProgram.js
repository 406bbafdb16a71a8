// Declares the commands and their options.
import { EVENT_STATUSES } from '@rigday/domain'
import { Command, Option } from 'commander'
import { runAttachFile } from '../commands/attachFile.js'
import { runDeleteItem } from '../commands/deleteItem.js'
import { runImportItems } from '../commands/importItems.js'
import { runImportMembers } from '../commands/importMembers.js'
import { runImportServices } from '../commands/importServices.js'
import { runPreviewItems } from '../commands/previewItems.js'
import { runRemoveMember } from '../commands/removeMember.js'
import { runResetPassword } from '../commands/resetPassword.js'
import { runSaveEvent } from '../commands/saveEvent.js'
import { MEMBER_LAYOUT } from '../imports/readMemberSheet.js'
import { SERVICE_LAYOUT } from '../imports/readServiceSheet.js'
import { ITEM_LAYOUT } from '../schedule/itemLayout.js'
import { DATE_ORDERS } from '../schedule/parseDay.js'
import { normalizeItemNumber } from '../schedule/parseItemFields.js'
import {
  createColumnParser,
  parseCalendarDate,
  parseEmail,
  parseEncoding,
  parseId,
  parseName,
  parseTimeZone,
} from './argumentParsers.js'
import { connect } from './connect.js'

const TIME_ZONE_HELP = "the event's IANA time zone, such as America/Chicago"

function createDateOrderOption() {
  return new Option('--date-order <order>', 'whether 3/4/27 is day first or month first').choices(DATE_ORDERS)
}

function addSheetOptions(command, layout) {
  const fields = Object.keys(layout.headersByField)
  return command
    .argument('<file>', 'a CSV, TSV or XLSX file')
    .option(
      '--column <field=header>',
      `read a field from this column, or ignore it if the header is empty (repeatable): ${fields.join(', ')}`,
      createColumnParser(fields),
    )
    .option('--sheet <name>', 'a sheet of the workbook to read (repeatable)', (name, names = []) => [...names, name])
    .option('--encoding <name>', 'the encoding of a text file that is neither Unicode nor Windows-1252', parseEncoding)
}

/** Each command's `run` function takes its arguments, then its options with `terminal` and `sheetOptions`. */
export function createProgram(terminal) {
  const program = new Command('npm run admin --')
    .description("Loads a show into Rigday from the organizer's spreadsheets. See docs/admin.md.")
    .configureOutput({
      writeOut: (text) => terminal.printLine(text.trimEnd()),
      writeErr: (text) => terminal.printError(text.trimEnd()),
    })
    .exitOverride()

  function addCommand(name, description, run) {
    const command = program.command(name).description(description)
    return command.action(() => {
      const { column: headerOverrides, sheet: sheetNames, encoding, event: eventId, ...options } = command.opts()
      const sheetOptions = { headerOverrides, sheetNames, encoding }
      return run(...command.processedArgs, { ...options, eventId, sheetOptions, terminal })
    })
  }

  function addServerCommand(name, description, run) {
    return addCommand(name, description, run)
      .addOption(new Option('--project <id>', 'the Firebase project').env('GCLOUD_PROJECT'))
      .hook('preAction', (command) => connect(command.opts().project))
  }

  function addEventCommand(name, description, run) {
    const command = addServerCommand(name, description, run)
    return command.requiredOption('--event <id>', "the event's id, such as summit-2027", parseId)
  }

  function addImportCommand(name, description, run, layout) {
    const command = addSheetOptions(addEventCommand(name, description, run), layout)
    return command.option('--dry-run', 'show the changes and write nothing')
  }

  addEventCommand('save-event', 'create an event, or change the given fields of one', runSaveEvent)
    .option('--name <name>', "the event's name", parseName)
    .option('--venue <venue>', 'where it takes place', parseName)
    .option('--time-zone <zone>', TIME_ZONE_HELP, parseTimeZone)
    .option('--start <YYYY-MM-DD>', 'its first day', parseCalendarDate)
    .option('--end <YYYY-MM-DD>', 'its last day (a new event: the first day)', parseCalendarDate)
    .addOption(new Option('--status <status>', 'its status (a new event: planning)').choices(EVENT_STATUSES))
    .option('--require-photo', 'completing an item needs a photo (as in a new event)')
    .option('--no-require-photo', 'an item can be completed without a photo')

  addImportCommand(
    'import-members',
    'create accounts and set roles from a crew list',
    runImportMembers,
    MEMBER_LAYOUT,
  ).option('--passwords-file <file>', 'write the temporary passwords to this new CSV file instead of printing them')

  addEventCommand('remove-member', 'remove a member from an event and keep the account', runRemoveMember).argument(
    '<email>',
    "the member's address",
    parseEmail,
  )

  addServerCommand('reset-password', 'give an account a new temporary password', runResetPassword).argument(
    '<email>',
    "the account's address",
    parseEmail,
  )

  addSheetOptions(
    addCommand('preview-items', 'show how a schedule is read, with no server', runPreviewItems),
    ITEM_LAYOUT,
  )
    .requiredOption('--time-zone <zone>', TIME_ZONE_HELP, parseTimeZone)
    .option('--date <YYYY-MM-DD>', "the event's first day, for only times, weekdays or day numbers", parseCalendarDate)
    .addOption(createDateOrderOption())
    .option('--json', 'print the items and warnings as JSON')

  addImportCommand('import-items', 'create and update items from a schedule', runImportItems, ITEM_LAYOUT).addOption(
    createDateOrderOption(),
  )

  addImportCommand('import-services', "create and update items' vendor services", runImportServices, SERVICE_LAYOUT)

  addEventCommand('attach-file', 'attach a rider, diagram or other file to an item', runAttachFile)
    .argument('<number>', "the item's number", normalizeItemNumber)
    .argument('<file>', "the file; it replaces the organizer's earlier file of that name")

  addEventCommand('delete-item', 'delete an item with its checklist, services, files and comments', runDeleteItem)
    .argument('<number>', "the item's number", normalizeItemNumber)
    .option('--force', 'delete it even if the crew has worked on it')

  return program
}
