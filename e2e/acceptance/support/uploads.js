import { File } from 'node:buffer';
import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { PYTHON_PATH, SERVER_DIRECTORY } from '../../../scripts/prerequisites';

export function getFixturePath(fileName) {
  return path.join(__dirname, '..', 'fixtures', fileName);
}

/** The `appendFilePart` service for Node, whose FormData needs the bytes. `uri` is a file path. */
export async function appendFilePart(formData, fieldName, { uri, name, type }) {
  formData.append(fieldName, new File([await readFile(uri)], name, { type }));
}

/** Delivers a fixture to `address` over an SMTP connection to the listener of `server`. */
export async function sendMail(server, address, fileName) {
  const options = ['--to', address, '--port', String(server.listenerPort)];
  const command = ['-m', 'dev.send_mail', getFixturePath(fileName), ...options];
  await promisify(execFile)(PYTHON_PATH, command, { cwd: SERVER_DIRECTORY });
}
