import { polymorphedBy } from '../../../app/rules/combat/forms';
import { against, loaded, monster, propose, spellUse } from '../../support/resolving';

test.each([
  ['Polymorph', 1, ['Ogre']],
  ['Polymorph', 20, []],
  ['Hold Monster', 1, []],
])('%s, saved against with a %i, asks for a form for %j', (spell, face, names) => {
  const result = propose(against(monster('Ogre', 'ogre')), spellUse('Cael', spell), ['Ogre'], loaded(face));
  expect(polymorphedBy(result).map(({ name }) => name)).toEqual(names);
});
