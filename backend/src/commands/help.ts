import { SETTING_HELP } from '../config';

export const HELP = `Books, invoices and quarterly tax estimates for US freelancers.

Usage: self-employed-bookkeeping [command]

Commands
  serve              Serve the API and the web client (the default)
  backup [FOLDER]    Copy every account and file to a new folder
  restore FOLDER     Put a backup's accounts back as they were
  --help, --version

Both backup and restore are safe while the server runs.

Settings, as environment variables
${SETTING_HELP.map(([name, meaning]) => `  ${name.padEnd(19)}${meaning}`).join('\n')}`;
