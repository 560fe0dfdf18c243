import { pick } from '../../rules/equal';
import { describeRoster } from '../../rules/group';
import { groupKind } from '../../rules/kinds/group';
import { save } from '../../rules/records/changes';
import { checkForm } from '../../rules/records/forms';
import { dotted, grouped } from '../../rules/text';
import { assessGroup } from '../groups';
import { linkOnCreate } from '../links';
import { campaignParty } from '../parties';

const BLANK = { name: '', entries: [], bosses: [], tactics: '', loot: '' };

export const groupForm = {
  collection: 'groups',
  toValues: ({ records }, { id }) => pick(records.get('groups', id) ?? BLANK, Object.keys(BLANK)),
  validate: (values) => checkForm(groupKind.schema, values),
  toChanges: (app, fields, target) => [
    save('groups', { id: target.id, ...fields }),
    ...linkOnCreate(app, target, 'group'),
  ],
};

export const groupType = {
  kind: groupKind,
  form: groupForm,
  icon: 'paw',
  tone: 'foe',
  editor: 'GroupEditor',
  about: 'A group is a fight that you prepare once and run with one tap.',
  hint: 'Prepare a fight now, and run it with one tap.',
  joinsFights: true,

  summary(app, group, campaignId) {
    const partyId = campaignId && campaignParty(app, campaignId)?.id;
    const { members, xp, difficulty, runnable } = assessGroup(app, group, { campaignId, partyId });
    const facts = dotted(describeRoster(members), runnable && `${grouped(xp)}\u00a0XP`);
    return { facts, rating: difficulty?.rating, runnable };
  },

  searchText: (app, { record, link }) =>
    assessGroup(app, record, link).members.map((member) => !member.missing && member.name),
};
