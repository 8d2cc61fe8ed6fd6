import {parseArgs} from 'node:util';
import {parseDataDirectory} from './config';
import {createBackup} from './operations/backup';
import type {CopyResult} from './operations/copyData';
import {runWithDatabase} from './operations/dataDirectory';
import {restoreBackup, type RestoreResult} from './operations/restore';
import {changeSubscription, listBusinesses} from './operations/subscriptions';
import {reportFatalError} from './reportFatalError';

const DAMAGED_MEDIA_EXIT_CODE = 2;

const USAGE = `Usage: DATA_DIRECTORY=<directory> node dist/cli.js <command>

  list-businesses
  list-renewal-requests
  set-subscription <business id> --status trial|active|lapsed [--end-date YYYY-MM-DD]
  backup <new directory>
  restore <backup directory>`;

function reportCopy({photoCount, damagedFiles}: CopyResult): void {
  console.log(`Copied the database. Photos: ${photoCount}.`);
  for (const file of damagedFiles) {
    console.error(
      `Not copied, because it is missing or damaged: media/${file}`,
    );
    process.exitCode = DAMAGED_MEDIA_EXIT_CODE;
  }
}

function reportRestore(result: RestoreResult): void {
  reportCopy(result);
  console.log(`Restored the backup of ${result.backupCreatedAt}.
The replaced data is in ${result.replacedDirectory}.
Each phone resends its records of the last 7 days at its next sync.
Online-only commands made since the backup are not recovered: sign-ins and sign-outs, new
businesses, settings, staff changes, reviews, owners' voids and adjustments, imports,
subscription changes and account deletions. Ask each owner to repeat them.`);
}

async function main(): Promise<void> {
  const {positionals, values} = parseArgs({
    allowPositionals: true,
    options: {
      status: {type: 'string'},
      'end-date': {type: 'string'},
      help: {type: 'boolean'},
    },
  });
  if (values.help) {
    return console.log(USAGE);
  }
  const [command, operand] = positionals;
  const getOperand = (): string => {
    if (!operand || positionals.length > 2) {
      throw new Error(`${command} takes one argument.\n${USAGE}`);
    }
    return operand;
  };
  if (!command) {
    throw new Error(USAGE);
  }
  const dataDirectory = parseDataDirectory(process.env);
  const timeMs = Date.now();

  switch (command) {
    case 'list-businesses':
      return runWithDatabase(dataDirectory, db =>
        console.table(listBusinesses(db, timeMs)),
      );
    case 'list-renewal-requests':
      return runWithDatabase(dataDirectory, db =>
        console.table(
          listBusinesses(db, timeMs).filter(row => row.renewalRequestedAt),
        ),
      );
    case 'set-subscription': {
      const change = {
        businessId: getOperand(),
        status: values.status,
        endDate: values['end-date'],
      };
      return runWithDatabase(dataDirectory, db =>
        console.table([changeSubscription(db, change, timeMs)]),
      );
    }
    case 'backup':
      return reportCopy(
        await createBackup(dataDirectory, getOperand(), timeMs),
      );
    case 'restore':
      return reportRestore(
        await restoreBackup(dataDirectory, getOperand(), timeMs),
      );
    default:
      throw new Error(`Unknown command ${command}.\n${USAGE}`);
  }
}

main().catch(reportFatalError);
