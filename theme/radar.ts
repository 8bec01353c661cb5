/** The map is dark in both appearances, so that the echoes keep their contrast. */
export const MAP_COLORS = {
  water: '#0B1522',
  land: '#252D39',
  shore: '#3A4B61',
  road: '#333D4C',
  regionBorder: '#5B6779',
  countryBorder: '#8793A6',
  label: '#AEB8C6',
  majorLabel: '#E9EEF5',
  pin: '#1F6FD0',
  pinRing: '#FFFFFF',
  pinShadow: '0 1px 5px rgba(0, 0, 0, 0.5)',
  /** The mask as it looks over `land`. */
  mask: '#50565E',
};

export const ECHO_OPACITY = 0.7;
/** The mask's own pixels are already half transparent. */
export const MASK_OPACITY = 0.6;
