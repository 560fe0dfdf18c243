/** react-native-web would make a <button>, which is a box: it cannot wrap, and strands the comma after it. */
export function InlineButton({ label, onPress, style, children }) {
  function press(event) {
    event.preventDefault();
    event.stopPropagation();
    onPress();
  }
  return (
    <span
      role="button"
      tabIndex={0}
      aria-label={label}
      onClick={press}
      onKeyDown={(event) => [' ', 'Enter'].includes(event.key) && press(event)}
      style={{ ...style, cursor: 'pointer' }}
    >
      {children}
    </span>
  );
}
