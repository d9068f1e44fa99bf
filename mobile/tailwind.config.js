const path = require('node:path');

module.exports = {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  // These unused plugins each set CSS variables on every element, which slows style recalculation in the browser.
  corePlugins: {
    backdropFilter: false,
    borderSpacing: false,
    boxShadow: false,
    contain: false,
    filter: false,
    fontVariantNumeric: false,
    gradientColorStops: false,
    ringWidth: false,
    scrollSnapType: false,
    touchAction: false,
    transform: false,
  },
  theme: {
    colors: require('./src/theme/colors.json'),
    fontFamily: {
      inter: ['Inter_400Regular'],
      'inter-medium': ['Inter_500Medium'],
      'inter-semibold': ['Inter_600SemiBold'],
    },
    fontSize: {
      figure: ['40px', { lineHeight: '44px', letterSpacing: '-0.8px' }],
      display: ['28px', { lineHeight: '36px', letterSpacing: '-0.56px' }],
      title: ['24px', { lineHeight: '32px', letterSpacing: '-0.48px' }],
      heading: ['20px', { lineHeight: '26px', letterSpacing: '-0.4px' }],
      body: ['16px', '22px'],
      small: ['14px', '20px'],
      caption: ['12px', '16px'],
      // A line height on a single-line TextInput shifts its text down on iOS.
      input: '16px',
    },
    extend: { borderRadius: { tile: '12px', input: '16px', card: '20px', hero: '24px', sheet: '28px' } },
  },
};
