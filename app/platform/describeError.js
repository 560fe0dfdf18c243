const MESSAGE_WORDS = 40;
const FRAMES = 8;
const FRAME_LENGTH = 160;

/** A message can quote what a user typed, such as a note's title in a path. So only these words of it are kept. */
const TECHNICAL_WORDS = new Set(
  `a access allocation an argument array assign at been before bridge busy call called cannot child closed code
  column component constraint constructor convert corrupt could create database date defined delete denied depth
  destructure device directory disk does element end enough error exceeded exist exists expected expression failed
  fewer file finalizing for found from full function handle has hooks i/o image in index initialization input invalid
  is iterable json key left length load locked malformed maximum memory method minified missing module more native no
  not null number object of on only open or out parse permission position properties property quota range react read
  reading readonly regular rejected render rendered size space sqlite stack statement string such syntax table text
  the time timeout to token too transaction type unable undefined unexpected unique unknown update valid value was
  within write`.split(/\s+/),
);

/** Identifiers in lower camel case, error codes, and React's error numbers. */
const CODE = /^([a-z]+([A-Z][a-z]+)+|(ERR|SQLITE)_[A-Z_]+|ENO(SPC|ENT)|EACCES|EPERM|#\d{1,3})$/;

function withoutUserText(message) {
  const words = message.slice(0, 1000).match(/i\/o|[^\s'"`.,:;()/]+/gi) ?? [];
  return words
    .map((word) => (TECHNICAL_WORDS.has(word.toLowerCase()) || CODE.test(word) ? word : '…'))
    .filter((word, at, all) => word !== '…' || all[at - 1] !== '…')
    .slice(0, MESSAGE_WORDS)
    .join(' ');
}

function headline(error) {
  const name = /^\w*(Error|Exception)$/.test(error?.name) ? error.name : 'Error';
  return `${name}: ${withoutUserText(`${error?.code ?? ''} ${error?.message ?? ''}`)}`;
}

/** An error as lines for the log: its kind, its message less any text of the user's, its cause, and where it arose. */
export function describeError(error) {
  const frames = String(error?.stack ?? '')
    .replace(error?.message ?? '', '')
    .split('\n')
    .filter((line) => /^\s+at .*:\d+:\d+\)?$/.test(line))
    .slice(0, FRAMES)
    .map((line) =>
      line
        .replace(/[^\s(]*\//, '')
        .trim()
        .slice(0, FRAME_LENGTH),
    );
  return [headline(error), ...(error?.cause ? [`Caused by ${headline(error.cause)}`] : []), ...frames].join(
    '\n',
  );
}
