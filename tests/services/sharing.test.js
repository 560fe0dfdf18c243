import fc from 'fast-check';
import { cardPages, cardParts, cardText } from '../../app/rules/items/itemCard';
import { NOTE_SECTIONS } from '../../app/rules/notes';
import { recapOf, recapPages, recapText, USUAL_CHOICE } from '../../app/rules/notes/recap';
import { patch } from '../../app/rules/records/changes';
import { firstChoices, workOutRewards } from '../../app/rules/wrapUp/rewards';
import { tonightsNote } from '../../app/services/notes';
import { addQuickNote } from '../../app/services/notes/quickNote';
import { nightOfCampaign, wrapUp } from '../../app/services/wrapUp';
import { endFight, startFight } from '../../app/store/fightActions';
import { add } from '../support/builders';
import { opened } from '../support/fights';
import { preparedApp } from '../support/preparedApp';

// Every private word holds HIDDEN, and every word meant for players is "shown".

const of = fc.constantFrom;
const joined = (...parts) => fc.tuple(...parts).map((texts) => texts.join(''));
const label = of(
  'Secret: ',
  'secret:',
  'GM: ',
  'DM only: ',
  '**Secret:** ',
  '*GM*: ',
  'SECRET - ',
  '🤫 Secret: ',
);
const words = of(
  'HIDDEN',
  'Hidden HIDDEN.',
  '**HIDDEN** [[HIDDEN]]',
  'HIDDEN. '.repeat(400),
  'HIDDEN: HIDDEN, HIDDEN',
);
const mark = of('- ', '* ', '1. ', '• ', '- [ ] ');

const secret = fc.oneof(
  joined(of('', '  ', '> '), label, words),
  joined(label, words, of('\n', '\n- ', '\n  '), words),
  joined(of('Secret:\n', 'GM:\n\n', '> [!secret]\n> '), words),
  joined(of('Shown\n'), label, words, of('\nShown', '\n    HIDDEN')),
  joined(of('Shown\n'), mark, of('Shown\n'), mark, label, words, of('', '\n    - HIDDEN', '\n\n    HIDDEN')),
  joined(of('Shown. ', 'Shown (', 'Shown: '), of('Secret: ', 'GM: ', '**secret:** '), words),
  joined(of('## Secrets\n', '# GM: HIDDEN\n\n'), words, of('\n\n### HIDDEN\n'), words, of('\n# Shown')),
);
const open = of(
  'Shown',
  'Shown shown. '.repeat(200),
  'Shown\n- Shown',
  '# Shown',
  '| Shown |\n|-|\n| Shown |',
);
const prose = (...more) =>
  fc
    .tuple(fc.array(fc.oneof(secret, open, ...more), { maxLength: 6 }), of('\n', '\r\n'))
    .map(([paragraphs, lineEnd]) => paragraphs.join('\n\n').replaceAll('\n', lineEnd));

const disguise = of('Shown [[HIDDEN|shown]]');
const entry = joined(
  of('', '- ', '1. '),
  of('Shown', '**Shown**', 'Shown, Shown', '[[HIDDEN|Shown]]'),
  of(': DESCRIBED', ' - DESCRIBED', ' (DESCRIBED)', ', the DESCRIBED', ' is DESCRIBED', '\n    - DESCRIBED'),
);
const names = fc
  .array(fc.oneof(entry, joined(of('\n'), label, words, of('\n'))))
  .map((lines) => lines.join('\n'));

const note = fc.record({
  title: of('Shown', 'Secret: HIDDEN', 'Shown (GM: HIDDEN)'),
  sessionDate: of('2027-01-10'),
  summary: prose(disguise),
  keyEvents: prose(disguise),
  npcs: names,
  locations: names,
  plans: prose(of('PLANNED')),
});

const allShared = (recap) =>
  JSON.stringify([recap.title, recapPages(recap), recapText(recap, 'Frost Crown')]);

test('no secret, plan or description reaches a recap’s images, text or file name', () => {
  fc.assert(
    fc.property(note, (written) => {
      expect(allShared(recapOf(written, USUAL_CHOICE))).not.toMatch(/HIDDEN|PLANNED|DESCRIBED/);
    }),
  );
});

test('no switch lets a secret into a recap, and what is open is all there', () => {
  const keys = NOTE_SECTIONS.map(({ key }) => key);
  const count = (text) => text.match(/shown|PLANNED|DESCRIBED/gi)?.length ?? 0;
  fc.assert(
    fc.property(note, (written) => {
      const recap = recapOf(written, { keys, described: true });
      expect(allShared(recap)).not.toMatch(/HIDDEN/);
      expect(count(recap.sections.map(({ text }) => text).join(' '))).toBe(
        count(keys.map((key) => written[key]).join(' ')),
      );
    }),
  );
});

test('no switch lets a secret on to an item’s card', () => {
  fc.assert(
    fc.property(prose(), (description) => {
      expect(cardPages(cardText(cardParts(description), () => true)).join()).not.toMatch(/HIDDEN/);
    }),
  );
});

test('no group’s name, tactic, private remark or page reaches the recap of a night that is played and wrapped up', async () => {
  const loot = fc.oneof(
    joined(of('Shown', 'Bag of Holding', '2 Shown'), of(': HIDDEN', ' (HIDDEN)', ' - HIDDEN')),
    secret,
  );
  const night = fc.asyncProperty(words, fc.array(loot, { maxLength: 4 }), async (hidden, lines) => {
    const { app, campaignId, groupId } = await preparedApp({
      name: 'Hidden lich',
      tactics: hidden,
      loot: lines.join('\n\n'),
    });
    await app.records.commit([patch('characters', 'aria', { notes: hidden })]);
    await add(app, 'pages', { campaignId, name: 'Goblin', about: hidden, secret: hidden });
    await add(app, 'links', {
      campaignId,
      entityType: 'item',
      entityId: 'srd-2014:bag-of-holding',
      remark: hidden,
    });
    const store = await opened(app);
    await startFight(app, { campaignId, groupId });
    store.dispatch({ type: 'beginCombat' });
    await addQuickNote(app, campaignId, { text: hidden, secret: true });
    await endFight(app);
    const played = await nightOfCampaign(app, campaignId);
    await wrapUp(app, played, workOutRewards(played, firstChoices(played)));

    const shared = allShared(
      recapOf(tonightsNote(app, campaignId), { keys: ['keyEvents', 'npcs'], described: true }),
    );
    expect(shared).toMatch('A fight of 1 round');
    expect(shared).not.toMatch(/hidden/i);
  });
  await fc.assert(night, { numRuns: 40 });
});
