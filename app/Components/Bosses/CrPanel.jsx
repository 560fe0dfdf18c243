import { useFeedback } from '../../hooks/useFeedback';
import { RATINGS, xpForCr } from '../../rules/boss/crBands';
import { counted, grouped, signed } from '../../rules/text';
import { Button, Chip, Chips, Frame, Inline, LiveText, Sheet, Stack, Txt } from '../Kit';

const ADJUSTERS = { ac: ['AC', String], attack: ['Attack', signed], dc: ['Save DC', String] };

function working({ figure, band, baseCr, adjustment }, unit) {
  const place = figure > band.to ? 'is past the table' : `is in ${band.from}–${band.to}`;
  const base = `${figure} ${unit} ${place}: CR ${baseCr}.`;
  if (!adjustment) return `${base} No adjustment.`;
  const { by, given, expected, steps } = adjustment;
  const [name, show] = ADJUSTERS[by];
  const move = steps ? `${counted(Math.abs(steps), 'step')} ${steps > 0 ? 'up' : 'down'}` : 'no step';
  return `${base} ${name} ${show(given)} against ${show(expected)} expected: ${move}.`;
}

const Figure = ({ title, text }) => (
  <Txt kind="small" color="muted">
    <Txt kind="strong">{title}</Txt>
    {`\n${text}`}
  </Txt>
);

const CrChoice = ({ value, close }) => (
  <Sheet title="Override the CR" close={close}>
    <Chips>
      {RATINGS.map((cr) => (
        <Chip key={cr} text={cr} label={`CR ${cr}`} selected={cr === value} onPress={() => close(cr)} />
      ))}
    </Chips>
  </Sheet>
);

/** The estimate with its working, and the override that XP follows. `copied` is the CR that a copy has from `basedOn`. */
export function CrPanel({ estimate, copied, basedOn, override, onChange }) {
  const { open } = useFeedback();
  const cr = override ?? copied ?? estimate?.cr;

  async function choose() {
    const chosen = await open(CrChoice, { value: override });
    if (chosen) onChange({ crOverride: chosen });
  }

  return (
    <Frame padded>
      <Inline>
        <Stack grow>
          <LiveText quietAtFirst kind="heading" color="gold">
            {cr ? `CR ${cr} · ${grouped(xpForCr(cr))} XP` : 'Need HP and damage'}
          </LiveText>
        </Stack>
        <Button title="Override" label="Override CR" onPress={choose} />
      </Inline>
      {override ? <Txt kind="small">This CR is an override, and XP follows it.</Txt> : null}
      {copied && !override ? (
        <Txt kind="small">{`${basedOn.name} is CR ${basedOn.cr}. This card moves from there as its estimate does.`}</Txt>
      ) : null}
      {estimate ? (
        <>
          <Figure title={`Defensive CR ${estimate.defensive.cr}`} text={working(estimate.defensive, 'HP')} />
          <Figure
            title={`Offensive CR ${estimate.offensive.cr}`}
            text={working(estimate.offensive, 'damage')}
          />
          <Figure
            title={`Estimated CR ${estimate.cr}`}
            text={`The nearest CR to their average, ${estimate.average}.`}
          />
        </>
      ) : null}
      {override && !estimate ? (
        <Figure title="Need HP and damage" text="Enter both to see an estimate." />
      ) : null}
      {override || (estimate && cr !== estimate.cr) ? (
        <Button
          title={estimate ? 'Accept the estimate' : 'Clear the override'}
          onPress={() =>
            onChange(
              estimate && estimate.cr !== copied ? { crOverride: null, basedOn: null } : { crOverride: null },
            )
          }
        />
      ) : null}
    </Frame>
  );
}
