import { StyleSheet } from 'react-native';
import { useFeedback } from '../../hooks/useFeedback';
import { useRecords } from '../../hooks/useRecords';
import { takenRows } from '../../rules/bringIn/adding/changes';
import {
  describeDestination,
  describeTaken,
  previewLines,
  suppliedDates,
} from '../../rules/bringIn/adding/preview';
import { belongsToCampaign, COLLECTIONS } from '../../rules/kinds';
import { byName } from '../../rules/text';
import { GAP } from '../../theme/metrics';
import { Button, Inline, LinkButton, Menu, Notice, Row, Screen, Stack, Txt, WellList } from '../Kit';
import { PreviewLine } from './PreviewLine';

const typeOf = (line) => (line.heading ? 'heading' : 'row');

function Destination({ plan, store }) {
  const campaigns = useRecords('campaigns');
  const { open } = useFeedback();
  const option = (title, icon, id) => ({ title, icon, onPress: () => store.chooseCampaign(id) });
  const needsCampaign = plan.rows.some(
    ({ collection, find }) => belongsToCampaign(collection) || find.campaigns.length > 0,
  );
  const choose = () =>
    open(Menu, {
      title: 'Add to',
      options: [
        needsCampaign
          ? option('A campaign of its own', 'plus', null)
          : option('The Library only', 'bookshelf', null),
        ...byName(campaigns).map(({ id, name }) => option(name, 'map-legend', id)),
      ],
    });
  const canChoose =
    (campaigns.length > 0 || Boolean(plan.campaignId)) &&
    plan.rows.some(({ collection }) => COLLECTIONS[collection].inHub);
  return (
    <Row
      overline="Add to"
      title={describeDestination(plan)}
      {...(canChoose && {
        label: 'Add to',
        spoken: ['Add to', describeDestination(plan)],
        chevron: true,
        onPress: choose,
      })}
    />
  );
}

function Header({ plan, taken, store }) {
  const open = plan.rows.filter(({ canTake }) => canTake);
  const all = open.every((row) => taken.has(row));
  const nothing = open.length > 0 ? 'Nothing is ticked' : 'Nothing new was found';
  return (
    <Stack style={styles.header}>
      <Destination plan={plan} store={store} />
      <Notice text={suppliedDates(taken)} />
      <Inline>
        <Txt kind="name" role="heading" style={styles.grow}>
          {describeTaken(taken) || nothing}
        </Txt>
        {open.length > 1 ? (
          <LinkButton title={all ? 'Untick all' : 'Tick all'} onPress={() => store.tick(open, !all)} />
        ) : null}
      </Inline>
    </Stack>
  );
}

/** What was found, what is in doubt and what was skipped, with a tick for each thing that can be added. */
export function BringInPreview({ state: { plan, ticks, names, failure }, store, onAdd }) {
  const taken = takenRows(plan, ticks);
  const lines = previewLines(plan);
  return (
    <Screen
      title="Bring in"
      scroll={false}
      pinned={failure && <Notice danger text={failure.text} />}
      footer={
        <Inline>
          <Button large once grow title="Start over" onPress={store.startOver} />
          <Button large once grow tone="primary" title="Add" disabled={taken.size === 0} onPress={onAdd} />
        </Inline>
      }
    >
      <WellList
        data={lines}
        renderItem={({ item }) => <PreviewLine line={item} names={names} taken={taken} store={store} />}
        getItemType={typeOf}
        tabIndex={0}
        ListHeaderComponent={<Header plan={plan} taken={taken} store={store} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: GAP }, grow: { flex: 1 } });
