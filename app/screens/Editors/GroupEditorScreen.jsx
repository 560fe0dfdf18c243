import { useState } from 'react';
import { DifficultyPanel } from '../../Components/Groups/DifficultyPanel';
import { GroupPicker } from '../../Components/Groups/GroupPicker';
import { MemberRow } from '../../Components/Groups/MemberRow';
import { SuggestSheet } from '../../Components/Groups/SuggestSheet';
import {
  Button,
  EditorScreen,
  Field,
  Inline,
  Later,
  NumberField,
  SectionHeader,
  Toggle,
  Well,
} from '../../Components/Kit';
import { RecordPicker } from '../../Components/Records/RecordPicker';
import { RunButton } from '../../Components/Records/RunButton';
import { RecordMenuButton } from '../../Components/Records/RecordMenuButton';
import { UsedBy } from '../../Components/Records/UsedBy';
import { useApp } from '../../hooks/useApp';
import { useDerived } from '../../hooks/useDerived';
import { useEditor } from '../../hooks/useEditor';
import { useFeedback } from '../../hooks/useFeedback';
import { useRecordStore } from '../../hooks/useRecords';
import { headCount, withBoss } from '../../rules/group';
import { assessGroup } from '../../services/groups';
import { groupForm } from '../../services/kinds/group';
import { campaignOfRecord } from '../../services/links';
import { campaignParty, chooseParty } from '../../services/parties';

/** The least heights, which tell what is in the first screenful. */
const HEIGHTS = { aboveTactics: 360, member: 56, longField: 135 };

const loadBestiary = ({ library }) => library.loadList('monster');

export function GroupEditorScreen({ navigation, route: { params = {} } }) {
  const app = useApp();
  const editor = useEditor(groupForm, params);
  const { open, run, runUndoable, offerRestore, toast } = useFeedback();
  const campaignId = useRecordStore(() => campaignOfRecord(app, 'group', editor.id, params.campaignId));
  // In a campaign the choice of party is the campaign's. Outside one it lasts while this screen is open.
  const [chosenId, setChosenId] = useState(null);
  const party = useRecordStore((records) =>
    campaignId ? campaignParty(app, campaignId) : records.get('parties', chosenId),
  );
  const { entries, bosses, inLair } = editor.values;
  const lines = { entries, bosses };
  const against = { campaignId, partyId: party?.id, inLair };
  const assessment = useDerived(() => assessGroup(app, lines, against));

  async function addBoss() {
    const boss = await open(RecordPicker, { type: 'boss', title: 'Add boss', campaignId });
    if (boss) run(() => editor.editList('bosses', (listed) => withBoss(listed, boss)));
  }

  async function suggest() {
    const taken = (await run(loadBestiary)) && (await open(SuggestSheet, { lines, against }));
    if (!taken) return;
    editor.set(({ name }) => ({ ...taken.lines, name: name.trim() ? name : taken.name }));
    toast(`Added ${taken.name}`, { label: 'Undo', run: () => editor.set(lines) });
  }

  function setQuantity(list, at, qty, name) {
    if (qty > 0) return editor.setField(`${list}.${at}.qty`, qty);
    const { restore } = editor.removeRow(list, at);
    return offerRestore('Removed', name, restore);
  }

  async function changeParty() {
    const chosen = await open(RecordPicker, { type: 'party', title: 'Choose a party', campaignId });
    if (chosen && campaignId)
      runUndoable(`The campaign’s party is now ${chosen.name}`, chooseParty, campaignId, chosen.id);
    else if (chosen) setChosenId(chosen.id);
  }

  const tacticsTop = HEIGHTS.aboveTactics + assessment.members.length * HEIGHTS.member;
  const rows = (list, members, route) =>
    members.map((member, at) => (
      <MemberRow
        key={`${list} ${at} ${member.id}`}
        editor={editor}
        path={`${list}.${at}`}
        member={member}
        groupEdition={assessment.edition}
        onOpen={() => navigation.navigate(route, { id: member.id, edition: member.edition, campaignId })}
        onQuantity={(qty) => setQuantity(list, at, qty, member.name)}
      />
    ));

  return (
    <EditorScreen
      editor={editor}
      noun="group"
      title={params.id ? 'Group' : 'New group'}
      actions={<RecordMenuButton type="group" id={editor.id} campaignId={params.campaignId} />}
      footer={
        <Inline>
          <RunButton editor={editor} type="group" disabled={!assessment.runnable} {...against} />
        </Inline>
      }
    >
      <Field label="Group name" autoFocus={!params.id} {...editor.field('name')} />
      <DifficultyPanel
        assessment={assessment}
        party={party}
        onChooseParty={changeParty}
        onEnterLevels={() => navigation.navigate('PartyEditor', { id: party.id, campaignId })}
        onSuggest={suggest}
      />
      <SectionHeader title="Creatures" count={headCount(assessment.members) || null} />
      {assessment.members.length ? (
        <Well>
          {rows('bosses', assessment.bosses, 'BossEditor')}
          {rows('entries', assessment.monsters, 'StatBlock')}
        </Well>
      ) : null}
      <Inline>
        <Button
          grow
          once
          icon="plus"
          title="Add monster"
          onPress={() => open(GroupPicker, { lines, against, onChange: editor.set })}
        />
        <Button grow once icon="plus" title="Add boss" onPress={addBoss} />
      </Inline>
      <Toggle label="In their lair" value={inLair} onChange={(to) => editor.setField('inLair', to)} />
      <Later top={tacticsTop}>
        <Field
          label="Tactics"
          hint="Shown in the fight, and never shared."
          multiline
          {...editor.field('tactics')}
        />
        <Field
          label="Loot"
          placeholder="2 Potions of Healing"
          hint="One thing a line. Wrap up hands it out."
          multiline
          {...editor.field('loot')}
        />
      </Later>
      <Later top={tacticsTop + 2 * HEIGHTS.longField}>
        <NumberField label="Gold" placeholder="0" {...editor.field('gold')} />
        <UsedBy type="group" id={editor.id} />
      </Later>
    </EditorScreen>
  );
}
