import { save } from '../rules/records/changes';

export const changeSettings = ({ records }, fields) => records.commit([save('settings', fields)]);
