import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useDerived } from '../../hooks/useDerived';
import { useFeedback } from '../../hooks/useFeedback';
import { useRecord } from '../../hooks/useRecords';
import { kindOfType } from '../../rules/kinds';
import { RECORD_TYPES } from '../../services/kinds';
import { usesOf } from '../../services/records';
import { LinkToCampaign } from './LinkToCampaign';
import { Chip, Chips, LinkButton, SectionHeader, Txt } from '../Kit';

/** The campaigns that use a record (and the groups that hold a boss), with "Link to campaign". Nothing until it is stored. */
export function UsedBy({ type, id }) {
  const navigation = useNavigation();
  const { open } = useFeedback();
  const record = useRecord(kindOfType(type).collection, id);
  const { campaigns, groups } = useDerived((app) => usesOf(app, type, id));
  if (!record) return null;

  const chip = (user, route, icon, noun) => (
    <Chip
      key={user.id}
      icon={icon}
      text={user.name}
      label={`Open the ${noun} ${user.name}`}
      onPress={() => navigation.navigate(route, { id: user.id }, { pop: true })}
    />
  );

  return (
    <View>
      <SectionHeader title="Used by">
        <LinkButton
          title="Link to campaign"
          onPress={() => open(LinkToCampaign, { entityType: type, entityId: id })}
        />
      </SectionHeader>
      {campaigns.length === 0 ? (
        <Txt kind="small" color="muted">
          No campaign uses this yet.
        </Txt>
      ) : null}
      <Chips>
        {campaigns.map((user) => chip(user, 'CampaignHub', 'map-legend', 'campaign'))}
        {groups.map((user) => chip(user, 'GroupEditor', RECORD_TYPES.group.icon, 'group'))}
      </Chips>
    </View>
  );
}
