import { EDITIONS } from '../../rules/edition';
import { Segmented } from '../Kit';

const OPTIONS = EDITIONS.map((edition) => ({ value: edition, title: edition }));

/** 2014 or 2024. For an override, `inherit` names the choice that leaves it unset (null). */
export function EditionChoice({ label = 'Edition', inherit, ...choice }) {
  const options = inherit ? [{ value: null, title: inherit }, ...OPTIONS] : OPTIONS;
  return <Segmented label={label} options={options} {...choice} />;
}
