/** Ids known to fail a check, by check. The source does not show which of its figures is the right one. */
export const KNOWN_EXCEPTIONS = {
  'hit points': [
    'cc:alpha-yek',
    'cc:pact-drake',
    'menagerie:djinni-noble',
    'menagerie:efreeti-noble',
    'menagerie:grick',
    'menagerie:marid-noble',
    'menagerie:miremuck-goblin-king',
    'menagerie:ogre-flesh-heap',
    'menagerie:ogre-zombie',
    'menagerie:wallflower',
    'menagerie:yobbo',
    'tob2:eonic-savant',
    'tob2:tar-ooze',
  ],
};
