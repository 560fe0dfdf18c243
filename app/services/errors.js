import { errorLog, logError } from '../platform/errorLog';
import { explain, Refusal } from '../rules/refusal';

/** Logs a failure, and returns what to tell the user. A refusal is expected, so only its cause is logged. */
export function reportError(error, doing) {
  const unexpected = error instanceof Refusal ? error.cause : error;
  if (unexpected) logError(unexpected, doing);
  return explain(error);
}

/** For the `catch` of work whose failure the user need not hear of. */
export const logAs = (doing) => (error) => void reportError(error, doing);

export const shareErrorLog = ({ files }, heading) =>
  files.share({
    name: 'gm-toolkit-errors.txt',
    mimeType: 'text/plain',
    text: [heading, ...errorLog.get()].join('\n\n'),
  });
