import { proposeOffence } from '../../../app/rules/boss/offence';

const entries = (texts = {}) => Object.entries(texts).map(([name, text]) => ({ name, text }));
const propose = (actions, legendary) =>
  proposeOffence({
    name: 'Warden',
    legendaryUses: 3,
    sections: { actions: entries(actions), legendary: entries(legendary) },
  });

const Glaive = '+6 to hit, 2d10+4 slashing';
const Multiattack = 'It makes two Glaive attacks.';

test('a card with no readable action proposes nothing', () => {
  expect(propose({ Glare: 'It glares.' })).toEqual({ dpr: 0, attackBonus: null, saveDc: null });
});

test('a Multiattack counts each of its attacks', () => {
  expect(propose({ Multiattack, Glaive })).toEqual({ dpr: 30, attackBonus: 6, saveDc: null });
});

test('a breath catches two creatures, in one round of three', () => {
  const breath =
    'Each creature in a 30-foot cone must make a DC 15 Constitution saving throw, taking 45 (10d8) cold damage on a failed save, or half as much damage on a successful one.';
  expect(propose({ Multiattack, Glaive, 'Rime (Recharge 5–6)': breath })).toEqual({
    dpr: (90 + 30 + 30) / 3,
    attackBonus: 6,
    saveDc: 15,
  });
});

test('legendary actions add what their uses pay for', () => {
  expect(propose({ Glaive }, { 'Sweep (Costs 2 Actions)': 'The warden makes one Glaive attack.' }).dpr).toBe(
    30,
  );
});
