import Bugsnag, { type Event } from '@bugsnag/react-native';
import { getBuildNumber, getVersion } from 'react-native-device-info';
import type { CrashReporter } from '@data/services';
import { getSetting } from './config';

/** The engine words these messages. Any other message can quote a request, a response or typed text. */
const ENGINE_ERROR_CLASSES = ['TypeError', 'ReferenceError', 'RangeError'];

/** The metadata sections in which Bugsnag attaches a thrown value that is not an Error. */
const THROWN_VALUE_SECTIONS = [
  'notify()',
  'ErrorUtils globalHandler',
  'promise rejection tracking',
  'error cause',
];

function removeUserContent(event: Event) {
  for (const error of event.errors) {
    if (!ENGINE_ERROR_CLASSES.includes(error.errorClass)) error.errorMessage = '[redacted]';
  }
  THROWN_VALUE_SECTIONS.forEach(section => event.clearMetadata(section));
}

/** AppDelegate and MainApplication start the native client, with the same key and without breadcrumbs. */
export function startCrashReporter(): CrashReporter {
  if (!getSetting('BUGSNAG_API_KEY')) return { reportError: error => console.error(error) };

  const client = Bugsnag.start({
    metadata: { release: { version: getVersion(), buildNumber: getBuildNumber() } },
    onError: removeUserContent,
    logger: null,
  });
  return { reportError: error => client.notify(error) };
}
