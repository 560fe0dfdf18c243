import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useRecordStore } from '../../hooks/useRecords';
import { sourceOf } from '../../services/browse';
import { Badge, Empty, Inline, Screen, Toggle } from '../Kit';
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

/** The Screen of a `useEntry`: its book, and its edition as a toggle or a badge. `missing` says why it may be gone. */
export function EntryScreen({ entry, title, missing, actions, footer, children }) {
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
