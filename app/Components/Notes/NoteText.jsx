import { inCommonMarkdown } from '../../rules/markdown/lines';
import { blocksOf } from '../../rules/notes/reading';
import { Secret, Stack } from '../Kit';
import { Markdown } from '../Kit/Text/Markdown';
import { useNoteLinks } from './useNoteLinks';

/** One of `blocksOf`. `linksOf` is `useNoteLinks`', and the folded `words` are highlighted. */
export function NoteBlock({ block, linksOf, words }) {
  const text = inCommonMarkdown(block.text);
  const drawn = (
    <Markdown links={linksOf(text)} words={words}>
      {text}
    </Markdown>
  );
  return block.secret ? <Secret>{drawn}</Secret> : drawn;
}

/** A short text as a note reads: Markdown with its links, dice and secrets. It needs a screen to navigate from. */
export function NoteText({ campaignId, ownId, text, words }) {
  const linksOf = useNoteLinks(campaignId, ownId);
  return (
    <Stack>
      {blocksOf(text).map((block, at) => (
        <NoteBlock key={at} block={block} linksOf={linksOf} words={words} />
      ))}
    </Stack>
  );
}
