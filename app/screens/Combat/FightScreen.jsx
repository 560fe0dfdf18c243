import { useEffect, useState } from 'react';
import { CombatView } from '../../Components/Combat/CombatView';
import { SetupView } from '../../Components/Combat/Setup/SetupView';
import { Backdrop } from '../../Components/Kit';
import { useFight, useFightState } from '../../hooks/useFight';
import { keepAwake } from '../../platform/keepAwake';

/** The current fight: its setup, or its turns. */
export function FightScreen() {
  const ready = useFightState((state) => state.ready);
  const id = useFight(({ encounter }) => encounter.status === 'active' && encounter.id);
  const begun = Boolean(id);
  const [reorderingId, setReorderingId] = useState(null);
  const reorder = () => setReorderingId(id);
  const stopReordering = () => setReorderingId(null);
  if (reorderingId && !begun) setReorderingId(null);

  useEffect(() => (begun ? keepAwake() : undefined), [begun]);

  if (!ready) return <Backdrop />;
  if (begun && reorderingId !== id) return <CombatView key={id} reorder={reorder} />;
  return <SetupView onDone={begun ? stopReordering : undefined} />;
}
