import { Text } from 'react-native';

/** Tappable words that wrap with the text around them. */
export const InlineButton = ({ label, ...rest }) => <Text role="button" aria-label={label} {...rest} />;
