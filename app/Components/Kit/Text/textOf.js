import { Children } from 'react';

/** The words in some JSX, for a screen reader: its strings, and the `text` of any Badge or Medallion. */
export const textOf = (node) =>
  Children.toArray(node)
    .map((part) => (part.props ? textOf(part.props.text ?? part.props.children) : part))
    .join('');
