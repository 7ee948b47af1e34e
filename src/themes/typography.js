// Each weight is its own family, named after its file, because Android resolves fonts by file name.
export const fonts = {
  regular: 'Figtree-Regular',
  semiBold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
  mono: 'IBMPlexMono-Medium',
};

const createTextStyle = (fontFamily, fontSize, lineHeight) => ({
  fontFamily,
  fontSize,
  lineHeight,
  fontVariant: ['tabular-nums'],
});

export const typography = {
  brand: createTextStyle(fonts.bold, 30, 36),
  title: createTextStyle(fonts.bold, 24, 30),
  heading: createTextStyle(fonts.semiBold, 18, 24),
  body: createTextStyle(fonts.regular, 16, 22),
  label: createTextStyle(fonts.semiBold, 16, 22),
  caption: createTextStyle(fonts.regular, 14, 20),
  captionStrong: createTextStyle(fonts.semiBold, 14, 20),
  small: createTextStyle(fonts.regular, 12, 16),
  unitId: createTextStyle(fonts.mono, 17, 22),
  unitIdTitle: createTextStyle(fonts.mono, 24, 30),
};
