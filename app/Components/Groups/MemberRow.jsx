import { LIMITS } from '../../rules/limits';
import { dotted, grouped } from '../../rules/text';
import { Row, Stepper } from '../Kit';

/** A group's monster or boss with its quantity. One that cannot be found stays, as a placeholder. */
export function MemberRow({
  member: { id, name, cr, xp, qty, missing, deleted, edition },
  groupEdition,
  onOpen,
  onQuantity,
}) {
  const detail = missing
    ? `Left out of XP and fights${deleted ? '' : `: ${id}`}`
    : dotted(
        cr ? `CR ${cr}` : 'No CR yet',
        `${grouped(xp * qty)}\u00a0XP`,
        edition !== groupEdition && edition,
      );
  return (
    <Row tone={missing ? 'dim' : 'foe'} title={name} detail={detail} onPress={missing ? undefined : onOpen}>
      <Stepper label={name} value={qty} max={LIMITS.quantity} onChange={onQuantity} />
    </Row>
  );
}
