export const MAX_FONT_SCALE = 2;

export const fontFamilies = {
  regular: 'DMSans_400Regular',
  medium: 'DMSans_500Medium',
  semibold: 'DMSans_600SemiBold',
  bold: 'DMSans_700Bold',
};

export const textVariants = {
  display: { fontSize: 30, lineHeight: 36, fontFamily: fontFamilies.bold, letterSpacing: -0.5 },
  title: { fontSize: 24, lineHeight: 30, fontFamily: fontFamilies.bold, letterSpacing: -0.3 },
  heading: { fontSize: 20, lineHeight: 26, fontFamily: fontFamilies.bold, letterSpacing: -0.2 },
  subheading: { fontSize: 16, lineHeight: 24, fontFamily: fontFamilies.semibold },
  bodyLarge: { fontSize: 16, lineHeight: 24, fontFamily: fontFamilies.regular },
  body: { fontSize: 14, lineHeight: 20, fontFamily: fontFamilies.regular },
  label: { fontSize: 14, lineHeight: 20, fontFamily: fontFamilies.semibold },
  caption: { fontSize: 12, lineHeight: 18, fontFamily: fontFamilies.medium },
  overline: {
    fontSize: 11,
    lineHeight: 15,
    fontFamily: fontFamilies.bold,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
};
