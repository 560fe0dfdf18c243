import { useCallback, useEffect, useState } from 'react';
import { CombatView } from '../../Components/Combat/CombatView';
import { SetupView } from '../../Components/Combat/SetupView';
import { Backdrop } from '../../Components/Kit';
import { useFightState } from '../../hooks/useFight';
import { keepAwake } from '../../platform/keepAwake';

/** The current fight: its setup, or its turns. */
export function FightScreen() {
  const { ready, session, failure } = useFightState();
  const { id, status } = session?.fight.encounter ?? {};
  const begun = status === 'active';
  const [reorderingId, setReorderingId] = useState(null);
  const reorder = useCallback(() => setReorderingId(id), [id]);
  const stopReordering = useCallback(() => setReorderingId(null), []);
  if (reorderingId && !begun) setReorderingId(null);

  useEffect(() => (begun ? keepAwake() : undefined), [begun]);

  if (!ready) return <Backdrop />;
  if (begun && reorderingId !== id)
    return <CombatView key={id} session={session} failure={failure} reorder={reorder} />;
  return <SetupView session={session} failure={failure} onDone={begun ? stopReordering : undefined} />;
}
