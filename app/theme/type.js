import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { DynaPuff_600SemiBold } from '@expo-google-fonts/dynapuff/600SemiBold';
import { LilitaOne_400Regular } from '@expo-google-fonts/lilita-one/400Regular';
import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';

export const fonts = { display: 'LilitaOne', dice: 'DynaPuff', body: 'Poppins', strong: 'PoppinsSemiBold' };

export const fontFiles = {
  [fonts.display]: LilitaOne_400Regular,
  [fonts.dice]: DynaPuff_600SemiBold,
  [fonts.body]: Poppins_400Regular,
  [fonts.strong]: Poppins_600SemiBold,
  ...MaterialCommunityIcons.font,
};

export const type = {
  title: { fontFamily: fonts.display, fontSize: 25, lineHeight: 30 },
  heading: { fontFamily: fonts.display, fontSize: 20, lineHeight: 25 },
  section: { fontFamily: fonts.display, fontSize: 18, lineHeight: 23 },
  name: { fontFamily: fonts.display, fontSize: 17, lineHeight: 22 },
  label: { fontFamily: fonts.display, fontSize: 15, lineHeight: 19 },
  tab: { fontFamily: fonts.display, fontSize: 13, lineHeight: 16 },
  dice: { fontFamily: fonts.dice, fontSize: 32, lineHeight: 40 },
  body: { fontFamily: fonts.body, fontSize: 15, lineHeight: 23 },
  strong: { fontFamily: fonts.strong, fontSize: 15, lineHeight: 23 },
  smallStrong: { fontFamily: fonts.strong, fontSize: 13, lineHeight: 19 },
  small: { fontFamily: fonts.body, fontSize: 13, lineHeight: 19 },
  tiny: { fontFamily: fonts.body, fontSize: 12, lineHeight: 17 },
};
