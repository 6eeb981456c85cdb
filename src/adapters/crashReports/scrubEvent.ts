import type { Event } from '@bugsnag/expo';

import { BluetoothError } from '../bluetooth/BluetoothError';

const REDACTED = '[redacted]';

/** Bugsnag copies a thrown value that is not an Error into one of these metadata sections. */
const THROWN_VALUE_SECTIONS = [
  'notify()',
  'error cause',
  'promise rejection tracking',
  'ErrorUtils globalHandler',
];

/** Removes everything from the first JSON object or quotation, and each word with a digit or "@". */
function scrubMessage(message: string): string {
  return message
    .replace(/[{"][\s\S]*/, REDACTED)
    .replace(/\S+/g, (word) => (/[\d@]/.test(word) ? REDACTED : word));
}

/** Removes what can hold a reading, an e-mail address or an identifier of the phone. */
export function scrubEvent(event: Event): void {
  event.setUser();
  event.device.id = undefined;
  THROWN_VALUE_SECTIONS.forEach((section) => event.clearMetadata(section));

  for (const error of event.errors) {
    error.errorMessage = scrubMessage(error.errorMessage);
    // The stack parser can take a line of the message for a frame, which then has no position.
    error.stacktrace = error.stacktrace.filter((frame) => frame.columnNumber !== undefined);
  }

  // The scrubbed message has lost the code.
  if (event.originalError instanceof BluetoothError) {
    event.addMetadata('bluetooth', { errorCode: event.originalError.errorCode });
  }
}
