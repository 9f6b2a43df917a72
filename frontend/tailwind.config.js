const plugin = require('tailwindcss/plugin');

const { COLUMNS_FROM, DARK, LIGHT, WIDE_FROM } = require('./src/theme/palette');

const variablesOf = (palette) =>
  Object.fromEntries(Object.entries(palette).map(([name, color]) => [`--${name}`, color]));

module.exports = {
  content: ['./{app,src}/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Otherwise every element carries fifty variables, and each change of style takes longer.
  experimental: { optimizeUniversalDefaults: true },
  theme: {
    screens: { md: `${WIDE_FROM}px`, lg: `${COLUMNS_FROM}px` },
    colors: {
      transparent: 'transparent',
      // Tailwind's base styles colour an empty field with this.
      gray: { 400: 'var(--muted)' },
      ...Object.fromEntries(Object.keys(LIGHT).map((name) => [name, `var(--${name})`])),
    },
    extend: {
      borderRadius: { card: '18px', row: '16px', field: '13px', tile: '10px', sheet: '28px' },
      spacing: { card: '18px', sidebar: '250px' },
      maxWidth: { page: '1056px', form: '680px', dialog: '480px' },
    },
  },
  plugins: [
    plugin(({ addBase, addUtilities }) => {
      addBase({
        ':root': variablesOf(LIGHT),
        '@media (prefers-color-scheme: dark)': { ':root': variablesOf(DARK) },
      });
      // Tailwind's own scale goes through CSS variables, which remount a native view.
      addUtilities({ '.pressed': { transform: 'scale(0.98)', opacity: '0.9' } });
    }),
  ],
};
