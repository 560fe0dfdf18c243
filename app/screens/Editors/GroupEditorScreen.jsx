import { useState } from 'react';
import { MonsterPicker } from '../../Components/Bestiary/MonsterPicker';
import { DifficultyPanel } from '../../Components/Groups/DifficultyPanel';
import { MemberRow } from '../../Components/Groups/MemberRow';
import { Button, EditorScreen, Field, Inline, SectionHeader } from '../../Components/Kit';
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
import { assessGroup, withCreature } from '../../services/groups';
import { groupForm } from '../../services/kinds/group';
import { campaignParty } from '../../services/parties';

export function GroupEditorScreen({ navigation, route: { params = {} } }) {
  const { campaignId } = params;
  const app = useApp();
  const editor = useEditor(groupForm, params);
  const { open, run, offerRestore } = useFeedback();
  const [chosenId, setChosenId] = useState(null);
  const party = useRecordStore(
    (records) => records.get('parties', chosenId) ?? (campaignId && campaignParty(app, campaignId)),
  );
  const assessment = useDerived(() => assessGroup(app, editor.values, { campaignId, partyId: party?.id }));
  const { edition, monsters, bosses, runnable } = assessment;

  async function addMonster() {
    const row = await open(MonsterPicker, { edition, title: 'Add monster' });
    if (row) run(() => editor.set((group) => withCreature(app, group, row, edition)));
  }

  async function addBoss() {
    const boss = await open(RecordPicker, { type: 'boss', title: 'Add boss', campaignId });
    if (boss) run(() => editor.editList('bosses', (entries) => withBoss(entries, boss)));
  }

  function setQuantity(list, at, qty, name) {
    if (qty > 0) return editor.setField(`${list}.${at}.qty`, qty);
    const { restore } = editor.removeRow(list, at);
    return offerRestore('Removed', name, restore);
  }

  async function chooseParty() {
    const chosen = await open(RecordPicker, { type: 'party', title: 'Choose a party', campaignId });
    if (chosen) setChosenId(chosen.id);
  }

  const rows = (list, members, route) =>
    members.map((member, at) => (
      <MemberRow
        key={at}
        member={member}
        groupEdition={edition}
        onOpen={() => navigation.navigate(route, { id: member.id, edition: member.edition, campaignId })}
        onQuantity={(qty) => setQuantity(list, at, qty, member.name)}
      />
    ));

  return (
    <EditorScreen
      editor={editor}
      noun="group"
      title={params.id ? 'Group' : 'New group'}
      actions={<RecordMenuButton type="group" id={editor.id} campaignId={campaignId} />}
      footer={
        <Inline>
          <RunButton
            editor={editor}
            disabled={!runnable}
            fight={{ campaignId, groupId: editor.id, partyId: party?.id }}
          />
        </Inline>
      }
    >
      <Field label="Group name" autoFocus={!params.id} {...editor.field('name')} />
      <DifficultyPanel
        assessment={assessment}
        party={party}
        onChooseParty={chooseParty}
        onEnterLevels={() => navigation.navigate('PartyEditor', { id: party.id, campaignId })}
      />
      <SectionHeader icon="paw" title="Monsters" count={headCount(monsters) || null} />
      {rows('entries', monsters, 'StatBlock')}
      <Button once icon="plus" title="Add monster" onPress={addMonster} />
      <SectionHeader icon="crown" title="Bosses" count={headCount(bosses) || null} />
      {rows('bosses', bosses, 'BossEditor')}
      <Button once icon="plus" title="Add boss" onPress={addBoss} />
      <Field label="Tactics" multiline {...editor.field('tactics')} />
      <Field label="Loot" multiline {...editor.field('loot')} />
      <UsedBy type="group" id={editor.id} />
    </EditorScreen>
  );
}
