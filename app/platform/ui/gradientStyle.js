/** A gradient that a view paints itself. Unlike a `Gradient`, it adds no view, so it suits what comes by the dozen. */
export const gradientStyle = (colors) => ({
  experimental_backgroundImage: `linear-gradient(${colors.join(', ')})`,
});
