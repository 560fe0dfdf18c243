/** "[[Ysolde]]", "[[Ysolde#Past]]" or "[[Ysolde|the stranger]]". An embedded file, "![[map.png]]", is none. */
const WIKI_LINK = /(?<!!)\[\[([^[\]|\n]{1,200}?)(?:\\?\|([^[\]\n]{1,200}))?\]\]/g;

const nameIn = (target) => (target.split('#')[0] || target).split('/').at(-1).trim();

/** Each as `{ start, end, name, text }`, where `text` is what the reader sees. */
export const wikiLinksIn = (text) =>
  [...text.matchAll(WIKI_LINK)].map(({ index, 0: whole, 1: target, 2: shown }) => ({
    start: index,
    end: index + whole.length,
    name: nameIn(target),
    text: shown?.trim() || nameIn(target) || whole,
  }));

/** Only what the reader sees of each link. `[[The Lich|the stranger]]` must not tell the players who that is. */
export const withoutWikiLinks = (text) =>
  text.replace(WIKI_LINK, (_, target, shown) => shown?.trim() || nameIn(target));

/** For the game master: the same, with the name after it in brackets. */
export const withWikiNames = (text) =>
  text.replace(WIKI_LINK, (_, target, shown) => (shown ? `${shown} (${nameIn(target)})` : nameIn(target)));
