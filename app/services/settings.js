import { save, setDeviceValue } from '../rules/records/changes';

export const changeSettings = ({ records }, fields) => records.commit([save('settings', fields)]);

/** Set once the user has said no to one roll for identical monsters, so that setup stops offering it. */
export const MOBS_DECLINED = 'mobsDeclined';

export const declineMobs = ({ records }) => records.commit([setDeviceValue(MOBS_DECLINED, true)]);
