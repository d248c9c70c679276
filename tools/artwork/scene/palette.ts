/** The table colour, and the napkin colour that goes with it. */
export const TINTS = {
  mint: { table: '#D5E8DF', napkin: '#7FB09E' },
  sage: { table: '#DFE9C8', napkin: '#93AC72' },
  butter: { table: '#FBEBBC', napkin: '#E0B04C' },
  peach: { table: '#FADFC2', napkin: '#DC8E62' },
  rose: { table: '#F7D8D2', napkin: '#D2766C' },
  lilac: { table: '#E4DEF0', napkin: '#9C8EC4' },
  sky: { table: '#D6E4F2', napkin: '#7498C4' },
  sand: { table: '#EBE0CE', napkin: '#7E93A6' },
};

/** The colours of ceramic and enamel vessels. */
export const GLAZES = {
  white: '#FDFBF6',
  cream: '#F4E9D4',
  blue: '#41699C',
  'pale-blue': '#B4CEE0',
  teal: '#2F6670',
  green: '#7FA388',
  terracotta: '#CC6C4C',
  red: '#BE3A30',
  yellow: '#EDBE56',
  pink: '#EDB8B0',
  charcoal: '#44464C',
};
