const SHARED = {
  accent: '#39B8FF',
  onAccent: '#0B2F47',
  chosen: '#FFCB3A',
  scrim: 'rgba(0, 0, 0, 0.4)',
};

export const PALETTES = {
  light: {
    ...SHARED,
    isDark: false,
    page: '#DBF6FF',
    card: '#FFFFFF',
    text: '#1C5B83',
    quiet: '#426B89',
    tile: 'rgba(28, 91, 131, 0.1)',
    right: '#00704A',
    wrong: '#B3261E',
    shadow: '0 2px 8px rgba(28, 91, 131, 0.14)',
    threads: ['#0096E3', '#AA3100', '#008657', '#C28000', '#6924A8', '#D45690'],
  },
  dark: {
    ...SHARED,
    isDark: true,
    page: '#081C27',
    card: '#12303F',
    text: '#E3F4FC',
    quiet: '#9BBDD0',
    tile: 'rgba(227, 244, 252, 0.1)',
    right: '#5FDDB1',
    wrong: '#FF9F94',
    shadow: '0 2px 8px rgba(0, 0, 0, 0.35)',
    threads: ['#B9E2FF', '#EA574E', '#41C99B', '#F1B200', '#A286F5', '#DB468E'],
  },
};
