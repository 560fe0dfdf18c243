/** The catalogue's habitats, and the words that other tools use for each. */
export const HABITAT_WORDS = {
  Arctic: /arctic|tundra|glacier/,
  Coast: /coast|shore/,
  Desert: /desert|badland/,
  Forest: /forest|jungle|wood/,
  Grassland: /grassland|plains|savanna|farmland/,
  Hills: /hill/,
  Mountain: /mountain/,
  Planar: /planar|plane\b|abyss|hells?\b|feywild|shadowfell/,
  Ruins: /ruin|tomb/,
  Swamp: /swamp|marsh/,
  Underground: /under(?:dark|ground|world)|cave|dungeon/,
  Urban: /urban|city|sewer|settlement/,
  Water: /water|ocean|aquatic|lake|river|\bsea\b/,
};

const HABITATS = Object.keys(HABITAT_WORDS);

export function readHabitats(text) {
  const words = text.toLowerCase();
  return words ? HABITATS.filter((habitat) => HABITAT_WORDS[habitat].test(words)) : [];
}
