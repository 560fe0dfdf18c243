import terms from '../../terms.json';
import { capitalised } from '../../text';
import { rechargeText } from '../records/sections';
import { joined, lookUp } from '../values';

const INNERMOST_TAG = /\{@(\w{1,40}) ?([^{}]*)\}/g;
const DEEPEST_TAG = 8;
const FAILURES = { 1: 'First ', 2: 'Second ', 3: 'Third ' };

const reaches = (codes) => joined([codes.includes('m') && 'Melee', codes.includes('r') && 'Ranged'], ' or ');
const attackKind = (codes) => (codes.includes('s') && 'Spell') || (codes.includes('w') && 'Weapon');
const bonus = ([number, shown]) => shown || (/^\d/.test(number) ? `+${number}` : number);
const secondPart = (parts) => parts[1] || parts[0];
const thirdPart = (parts) => parts[2] || parts[0];
const each = (names, render) => Object.fromEntries(names.split(' ').map((name) => [name, render]));

/** Each tag's text, from its parts between pipes. Any other tag gives its first part. */
const TAGS = {
  atk: ([codes]) => joined([reaches(codes), attackKind(codes), 'Attack:'], ' '),
  atkr: ([codes]) => joined([reaches(codes), 'Attack Roll:'], ' '),
  h: () => 'Hit: ',
  m: () => 'Miss: ',
  hom: () => 'Hit or Miss: ',
  dc: (parts) => `DC ${secondPart(parts)}`,
  recharge: ([face]) => `(${rechargeText(Number(face) || 6)})`,
  chance: ([percent, shown]) => shown || `${percent} percent`,
  hitYourSpellAttack: ([shown]) => shown || 'your spell attack modifier',
  actSave: ([ability]) => `${capitalised(lookUp(terms.abilities, ability) ?? ability)} Saving Throw:`,
  actSaveFail: ([count]) => `${lookUp(FAILURES, count) ?? ''}Failure:`,
  actSaveFailBy: ([margin]) => `Failure by ${margin} or More:`,
  actSaveSuccess: () => 'Success:',
  actSaveSuccessOrFail: () => 'Failure or Success:',
  actTrigger: () => 'Trigger:',
  actResponse: ([style]) => (style.includes('d') ? 'Response—' : 'Response:'),
  quickref: (parts) => parts[4] || parts[0],
  ...each('hit d20', bonus),
  ...each('damage dice', secondPart),
  ...each('spell item creature condition status skill sense action variantrule hazard disease', thirdPart),
  ...each('scaledamage scaledice', thirdPart),
};

const renderTag = (_, name, body) => (lookUp(TAGS, name) ?? ((parts) => parts[0]))(body.split('|'));

/** "{@atk mw} {@hit 4} to hit" as "Melee Weapon Attack: +4 to hit". */
export function withoutTags(tagged) {
  if (!tagged.includes('{@')) return tagged;
  let text = tagged.replace(/([a-z.,])(?=\{@(?:dc|h|hit|recharge)\b)/g, '$1 ');
  for (let depth = 0; depth < DEEPEST_TAG && text.includes('{@'); depth += 1) {
    text = text.replace(INNERMOST_TAG, renderTag);
  }
  return text.replace(/ {2,}/g, ' ');
}
