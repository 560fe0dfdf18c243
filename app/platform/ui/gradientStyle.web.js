export const gradientStyle = (colors) => ({ backgroundImage: `linear-gradient(${colors.join(', ')})` });
