import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useRecordStore } from '../../hooks/useRecords';
import { sourceOf } from '../../services/browse';
import { RECORD_TYPES } from '../../services/kinds';
import { Badge, Button, Empty, IconButton, Inline, Screen, Toggle } from '../Kit';
import { RecordMenuButton } from '../Records/RecordMenuButton';
import { EditionChoice } from '../Settings/EditionChoice';
import { soleEdition } from './EntryRow';

function EditionSwitch({ entry: { row, override, view, setAlways } }) {
  const elsewhere = override && override !== row.edition;
  return (
    <View>
      <EditionChoice value={row.edition} onChange={view} />
      <Toggle
        label="Always use this edition"
        detail={elsewhere ? `Now set to always use ${override}` : undefined}
        value={override === row.edition}
        onChange={setAlways}
      />
    </View>
  );
}

/** The header's actions for an entry of the user's own. */
export function OwnEntryActions({ type, id, campaignId }) {
  const navigation = useNavigation();
  const edit = () => navigation.navigate(RECORD_TYPES[type].editor, { id, campaignId });
  return (
    <>
      <IconButton once icon="pencil" label={`Edit ${type}`} onPress={edit} />
      <RecordMenuButton type={type} id={id} campaignId={campaignId} />
    </>
  );
}

/**
 * The Screen of a `useEntry`: its book, and its edition as a toggle or a badge. `missing` says why it may be gone.
 * `main` and `other` are the props of its footer's two Buttons.
 */
export function EntryScreen({ entry, title, missing, actions, main, other, children }) {
  const navigation = useNavigation();
  const { row } = entry;
  const book = useRecordStore((_, app) => row && sourceOf(app, row).title);
  if (!row && entry.loading) return <Screen title={title} />;
  if (!row) {
    return (
      <Screen title={title}>
        <Empty
          icon="help-circle-outline"
          {...missing}
          action={{ title: 'Go back', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  const footer = main && (
    <Inline>
      <Button large grow once {...other} />
      <Button large grow once tone="primary" {...main} />
    </Inline>
  );
  return (
    <Screen title={title} subtitle={book} actions={actions} footer={footer}>
      {row.counterpartId ? <EditionSwitch entry={entry} /> : null}
      {soleEdition(row) ? (
        <Inline>
          <Badge text={`${row.edition} only`} />
        </Inline>
      ) : null}
      {children}
    </Screen>
  );
}
