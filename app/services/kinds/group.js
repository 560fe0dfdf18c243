import { pick } from '../../rules/equal';
import { describeExtras, describeRoster } from '../../rules/group';
import { groupKind } from '../../rules/kinds/group';
import { save } from '../../rules/records/changes';
import { checkForm } from '../../rules/records/forms';
import { dotted, grouped, typedInteger } from '../../rules/text';
import { inPlayOrder } from '../campaigns/groupOrder';
import { assessGroup } from '../groups';
import { campaignOfRecord, linkOnCreate } from '../links';
import { campaignParty } from '../parties';

const BLANK = { name: '', entries: [], bosses: [], inLair: false, tactics: '', loot: '', gold: null };

export const groupForm = {
  collection: 'groups',
  toValues({ records }, { id }) {
    const stored = records.get('groups', id) ?? BLANK;
    return { ...pick(stored, Object.keys(BLANK)), gold: typedInteger(stored.gold) };
  },
  validate: (values) => checkForm(groupKind.schema, values, ['gold']),
  toChanges: (app, fields, target) => [
    save('groups', { id: target.id, ...fields }),
    ...linkOnCreate(app, target, 'group'),
  ],
};

export const groupType = {
  kind: groupKind,
  form: groupForm,
  icon: 'paw',
  editor: 'GroupEditor',
  about: 'A group is a fight that you prepare once and run with one tap.',
  hint: 'Prepare a fight now, and run it with one tap.',
  joinsFights: true,
  sortLinked: inPlayOrder,

  summary(app, group, shownIn) {
    const campaignId = campaignOfRecord(app, 'group', group.id, shownIn);
    const partyId = campaignId && campaignParty(app, campaignId)?.id;
    const { members, xp, difficulty, runnable } = assessGroup(app, group, { campaignId, partyId });
    const extras = describeExtras(group);
    // A row has two lines. The rating stands for the XP, and what was prepared for the roster.
    const facts = difficulty
      ? extras || describeRoster(members)
      : dotted(describeRoster(members), runnable && `${grouped(xp)}\u00a0XP`, extras);
    return { facts, rating: difficulty?.rating, runnable };
  },

  searchText: (app, { record, link }) => [
    ...assessGroup(app, record, link).members.map(
      ({ missing, name, kind }) => !missing && dotted(name, kind !== name && kind),
    ),
    record.tactics,
    record.loot,
  ],
};
