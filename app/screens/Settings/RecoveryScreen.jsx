import { Backdrop, Empty, Scroll } from '../../Components/Kit';

/** Shown in place of the app when its database will not open. */
export function RecoveryScreen({ retry }) {
  return (
    <Backdrop>
      <Scroll>
        <Empty
          icon="database-alert"
          title="Your data could not be opened"
          text="Nothing has been changed."
          action={{ title: 'Try again', onPress: retry }}
        />
      </Scroll>
    </Backdrop>
  );
}
