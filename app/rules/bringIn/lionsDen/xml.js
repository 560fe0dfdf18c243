import { Parser } from 'saxen';
import { Refusal } from '../../refusal';
import { grouped } from '../../text';
import { BRING_IN_LIMITS, refuseIfRecordTooLong, refuseIfTooDeep } from '../limits';
import { countLineBreaks, decodeEntities } from '../values';

// An element is `{ name, text, children, category }`. Names are in lower case, as exports vary in theirs.

const NO_CHILDREN = Object.freeze([]);
const CONTAINERS = ['compendium', 'data', 'campaign', 'adventure', 'characters'];
const RECORD_END = /<\/(monster|spell|item|note|npc|pc|encounter|class|race|feat|background)>/gi;
const LONGEST_END = '</background>'.length;

export const childrenOf = (element, name) => element.children.filter((child) => child.name === name);

/** The text of each child by its name. Children of one name are joined, a line each. */
export function fieldsOf(element) {
  const fields = Object.create(null);
  for (const { name, text } of element.children) {
    if (text) fields[name] = name in fields ? `${fields[name]}\n${text}` : text;
  }
  return fields;
}

/**
 * Reads XML a piece at a time. It calls `onRoot(name)`, then `onElement(element)` for each child of the root,
 * which is not kept. saxen stops at the first fault, so the text is fed a record at a time: after a fault,
 * `onBroken({ name, line, truncated })` is called and a new parser starts at the end of that record.
 */
export function createXmlReader({ onRoot, onElement, onBroken }) {
  const open = [];
  let parser;
  let failed = false;
  let skippingTo = null;
  let heldBack = '';
  let line = 1;
  let elementsHeld = 0;
  let sinceLastTag = 0;

  function openTag(tag, attributes) {
    const name = tag.toLowerCase();
    if (open.length === 0) onRoot(name);
    const category = name === 'legendary' ? attributes().category : undefined;
    refuseIfTooDeep(open.push({ name, tag, text: '', children: NO_CHILDREN, category }));
    sinceLastTag = 0;
    if ((elementsHeld += 1) > BRING_IN_LIMITS.xmlElements) {
      throw new Refusal(`One record in it has more than ${grouped(BRING_IN_LIMITS.xmlElements)} parts.`);
    }
  }

  function closeTag() {
    const element = open.pop();
    const parent = open[open.length - 1];
    if (parent?.name === 'text' || parent?.name === 'description') {
      // Authors put HTML such as <b> inside a text.
      parent.text += element.name === 'br' || element.name === 'p' ? `${element.text}\n` : element.text;
      return;
    }
    element.text = element.children === NO_CHILDREN ? element.text.trim() : '';
    if (open.length === 1) {
      if (parent.name !== 'campaign') elementsHeld = 0;
      onElement(element);
    } else if (parent?.children === NO_CHILDREN) parent.children = [element];
    else parent?.children.push(element);
  }

  function addText(text, decode) {
    const element = open[open.length - 1];
    if (element?.children === NO_CHILDREN && open.length > 1)
      element.text += decode ? decodeEntities(text) : text;
  }

  function startParser() {
    parser = new Parser();
    parser.write(open.map(({ tag }) => `<${tag}>`).join(''));
    parser.on('openTag', openTag);
    parser.on('closeTag', closeTag);
    parser.on('text', (text) => addText(text, true));
    parser.on('cdata', (text) => addText(text, false));
    parser.on('error', () => (failed = true));
    failed = false;
  }

  /** Drops the record that is open, and gives its tag's name. */
  function dropRecord(problem) {
    const at = open.findIndex((element, depth) => depth > 0 && !CONTAINERS.includes(element.name));
    const [record] = at < 0 ? [] : open.splice(at);
    onBroken({ name: (record && fieldsOf(record).name) ?? '', ...problem });
    return record?.name;
  }

  /** A campaign can hold maps of 17 MB each, as base64. The parser never sees them. */
  const isInsidePicture = (segment) =>
    open.at(-1)?.name === 'encoded' && segment.length > LONGEST_END && !/[<>]/.test(segment);

  function feed(segment, endsWith) {
    if (skippingTo) {
      if (endsWith === skippingTo) skippingTo = null;
    } else if (!isInsidePicture(segment)) {
      refuseIfRecordTooLong((sinceLastTag += segment.length));
      parser.write(segment);
    }
    if (failed) {
      const dropped = dropRecord({ line });
      const endsLater = dropped !== endsWith && `</${dropped}>`.match(RECORD_END);
      skippingTo = endsLater ? dropped : null;
      startParser();
    }
    line += countLineBreaks(segment);
  }

  startParser();
  return {
    write(piece) {
      const text = heldBack + piece;
      let from = 0;
      for (const end of text.matchAll(RECORD_END)) {
        const to = end.index + end[0].length;
        feed(text.slice(from, to), end[1].toLowerCase());
        from = to;
      }
      const tail = Math.max(from, text.length - LONGEST_END);
      feed(text.slice(from, tail));
      heldBack = text.slice(tail);
    },

    end() {
      feed(heldBack);
      if (open.length > 0) dropRecord({ line, truncated: true });
      while (open.length > 0) closeTag();
    },
  };
}
