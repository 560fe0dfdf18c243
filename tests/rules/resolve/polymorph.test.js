import { findIn } from '../../../app/rules/combat/fight';
import { polymorphedBy } from '../../../app/rules/combat/forms';
import { hit, play } from '../../support/fights';
import { against, loaded, monster, propose, spellUse } from '../../support/resolving';

test.each([
  ['Polymorph', 1, ['Ogre']],
  ['Polymorph', 20, []],
  ['Hold Monster', 1, []],
])('%s, saved against with a %i, asks for a form for %j', (spell, face, names) => {
  const result = propose(against(monster('Ogre', 'ogre')), spellUse('Cael', spell), ['Ogre'], loaded(face));
  expect(polymorphedBy(result).map(({ name }) => name)).toEqual(names);
});

test('nothing of the spell is left on a target whose form has fallen', () => {
  const cast = propose(against(monster('Ogre', 'ogre')), spellUse('Cael', 'Polymorph'), ['Ogre'], loaded(1));
  const changed = play(cast.applied(), {
    type: 'takeForm',
    id: 'Ogre',
    shape: monster('Frog', 'frog'),
    byId: 'Cael',
  });
  expect(findIn(changed, 'Ogre').form.name).toBe('Frog');
  expect(findIn(play(changed, hit('Ogre', 5)), 'Ogre')).toMatchObject({ form: null, effects: [] });
});
