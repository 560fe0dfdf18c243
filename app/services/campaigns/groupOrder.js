// The order in which a campaign means to play its groups, and which it has played. Both are kept on its links.
import { linkKey } from '../../rules/kinds/link';
import { patch } from '../../rules/records/changes';
import { byName, sortBy } from '../../rules/text';
import { linksOf } from '../links';

/** `{ name, link }`s in the user's order, the played ones last. Any that has no place yet follows, by name. */
export function inPlayOrder(entries) {
  const placed = sortBy(byName(entries), ({ link }) => link.order ?? Infinity);
  return sortBy(placed, ({ link }) => link.played);
}

const keyOf = (campaignId, entityId) => linkKey({ campaignId, entityType: 'group', entityId });

/** A group that the campaign does not link is passed over. */
export const playedChanges = (campaignId, groupIds, played) =>
  groupIds.map((id) => patch('links', keyOf(campaignId, id), { played }));

/** Resolves to the undo. */
export const markPlayed = ({ records }, campaignId, groupId) =>
  records.commit(playedChanges(campaignId, [groupId], true));

/** A campaign's groups as `{ id, name, link }`, in play order. */
export const groupsOf = (app, campaignId) =>
  inPlayOrder(
    linksOf(app, campaignId, 'group').map((link) => ({
      id: link.entityId,
      name: app.records.get('groups', link.entityId).name,
      link,
    })),
  );

/** Puts a group among those to be played: after `afterId`, or first. Resolves to the undo. */
export const moveGroup = (app, campaignId, groupId, afterId) =>
  app.records.commit(() => {
    const others = groupsOf(app, campaignId).flatMap(({ id }) => (id === groupId ? [] : id));
    const place = others.indexOf(afterId) + 1;
    const ids = [...others.slice(0, place), groupId, ...others.slice(place)];
    return [
      ...ids.map((id, order) => patch('links', keyOf(campaignId, id), { order })),
      ...playedChanges(campaignId, [groupId], false),
    ];
  });
