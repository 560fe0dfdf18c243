const STARTS = (
  'Al Ber Bran Cal Cor Dag Dor Ed El Fen Gal Gar Hal Hes Id Is Jor Kel Lor Mab Mar Ned Nim Od Or Pel Quen ' +
  'Ran Ros Sab Sel Tam Tor Ul Vas Ver Wen Wil Yor Zan'
).split(' ');
const ENDS = 'a an ara eth ek ella en ia ic ik in is o ock on ora ric una us wen wick wyn'.split(' ');
const PLACES =
  'Ash Black Bram Cold Crow Dun Fair Hay Holl Marl Nettle Oak Reed Salt Stone Thorn Under Wick'.split(' ');
const FEATURES = 'barrow brook by combe dale ford gate ley mere moor shaw ton water well wood worth'.split(
  ' ',
);
const TRIES = 20;

/** A name for someone whom the players have just met. `isTaken(firstName)` keeps it apart from the campaign's own. */
export function strangerName(die, isTaken) {
  const oneOf = (parts) => parts[die(parts.length) - 1];
  let first = '';
  for (let tries = 0; tries < TRIES && (!first || isTaken(first)); tries += 1)
    first = oneOf(STARTS) + oneOf(ENDS);
  return `${first} ${oneOf(PLACES)}${oneOf(FEATURES)}`;
}
