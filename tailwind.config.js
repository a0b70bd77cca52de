const palette = require('./src/shared/ui/theme/palette.json');

const colors = Object.fromEntries(
  Object.keys(palette.light).map(name => [
    name,
    `rgb(var(--color-${name}) / <alpha-value>)`,
  ]),
);

module.exports = {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  // Android needs one font family for each weight, so `font-bold` selects a family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    extend: {
      fontFamily: {
        regular: 'Inter-Regular',
        medium: 'Inter-Medium',
        semibold: 'Inter-SemiBold',
        bold: 'Inter-Bold',
      },
      fontSize: {
        hero: ['32px', { lineHeight: '38px', letterSpacing: '-0.6px' }],
        title: ['24px', { lineHeight: '30px', letterSpacing: '-0.4px' }],
        heading: ['17px', { lineHeight: '23px', letterSpacing: '-0.2px' }],
        label: ['15px', '21px'],
        body: ['14px', '20px'],
        caption: ['13px', '18px'],
        small: ['12px', '16px'],
        overline: ['11px', { lineHeight: '16px', letterSpacing: '0.6px' }],
      },
    },
  },
};
