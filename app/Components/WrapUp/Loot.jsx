import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { toggledIn } from '../../rules/lists';
import { grouped } from '../../rules/text';
import { Chip, Chips, LinkButton, NumberField, Row, SectionHeader, Well } from '../Kit';

/** A tap adds or drops a holder. There are never more holders than things, so the first chosen makes way. */
const toggled = ({ holderIds, qty }, id) => toggledIn(holderIds, id).slice(-qty);

function describe({ taken, item, holderIds }) {
  if (!taken) return 'Left behind';
  if (!item) return 'For the note only';
  return holderIds.length ? 'Goes to the campaign’s items' : 'The party holds it, unless you choose who';
}

/** The gold, and each thing with a tick for whether it was taken and a choice of who gets it. */
export function Loot({ night: { party, characters }, rewards, typedGold, onChange, onTake, onGive, onAdd }) {
  const { gold, things, errors } = rewards;
  return (
    <>
      <SectionHeader title="Loot">
        <LinkButton once title="Add loot" onPress={onAdd} />
      </SectionHeader>
      {things.length ? (
        <Well>
          {things.map((thing, at) => (
            <Fragment key={at}>
              <Row
                title={thing.text}
                detail={describe(thing)}
                checked={thing.taken}
                onPress={() => onTake(at, !thing.taken)}
              />
              {thing.taken ? (
                <View style={styles.holders}>
                  <Chips>
                    {characters.map(({ id, name }) => {
                      const share = thing.shares[thing.holderIds.indexOf(id)];
                      return (
                        <Chip
                          key={id}
                          text={name}
                          mark={share?.qty > 1 ? `×${share.qty}` : undefined}
                          label={`${name} gets ${thing.text}`}
                          selected={Boolean(share)}
                          onPress={() => onGive(at, toggled(thing, id))}
                        />
                      );
                    })}
                  </Chips>
                </View>
              ) : null}
            </Fragment>
          ))}
        </Well>
      ) : null}
      <NumberField
        label="Gold"
        selectTextOnFocus
        hint={party && `${party.name} will have ${grouped((party.gold ?? 0) + gold)} gp.`}
        value={typedGold ?? String(gold)}
        error={errors.gold}
        onChangeText={(text) => onChange({ typedGold: text })}
      />
    </>
  );
}

const styles = StyleSheet.create({ holders: { marginTop: -8, paddingBottom: 4 } });
