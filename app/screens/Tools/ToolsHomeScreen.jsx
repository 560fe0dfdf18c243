import { Screen } from '../../Components/Kit';
import { ToolCard } from '../../Components/Tools/ToolCard';
import { useEdition } from '../../hooks/useRecords';

export function ToolsHomeScreen({ navigation }) {
  const edition = useEdition();
  return (
    <Screen title="Tools">
      <ToolCard
        icon="dice-multiple"
        title="Crit tables"
        detail="Roll a d100 for a critical hit, a fumble or a surge of magic."
        onPress={() => navigation.navigate('CritTables')}
      />
      <ToolCard
        icon="dice-d20"
        title="Dice"
        detail="Roll any sum, such as 8d6 or 1d20 + 1d4 + 5."
        onPress={() => navigation.navigate('Dice')}
      />
      <ToolCard
        icon="book-open-page-variant"
        title="Reference"
        detail={`Conditions, actions, cover, resting and more, by the ${edition} rules.`}
        onPress={() => navigation.navigate('Reference')}
      />
      <ToolCard
        icon="music"
        title="Music"
        detail="Loops for the tavern, the road, the dungeon and the fight."
        onPress={() => navigation.navigate('Music')}
      />
    </Screen>
  );
}
