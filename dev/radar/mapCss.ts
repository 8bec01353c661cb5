import { MAP_COLORS } from '@/theme/radar';
import { FONTS } from '@/theme/typography';

/** Includes the few rules of leaflet.css that apply. Importing it would load it at startup. */
export const MAP_CSS = `
  .leaflet-container {
    position: absolute; inset: 0; z-index: 0; overflow: hidden; outline-offset: -2px;
    background: ${MAP_COLORS.water}; cursor: grab; touch-action: none; user-select: none;
  }
  .leaflet-pane, .leaflet-pane > * { position: absolute; top: 0; left: 0; transform-origin: 0 0; }

  .city-label {
    --dot-size: 4px;
    display: flex; align-items: center; height: 0; white-space: nowrap; pointer-events: none;
    font: 12px ${FONTS.medium}; color: ${MAP_COLORS.label};
    text-shadow: 0 0 3px ${MAP_COLORS.water};
  }
  .city-label::before {
    content: ''; width: var(--dot-size); height: var(--dot-size); border-radius: 50%;
    margin: 0 9px 0 calc(var(--dot-size) / -2); background: ${MAP_COLORS.label};
  }
  /* Generated content, because names on a native map are not text of the page either. */
  .city-label span::after { content: attr(data-name); }
  .city-label.large { --dot-size: 6px; font: 14px ${FONTS.bold}; color: ${MAP_COLORS.majorLabel}; }

  .map-credit {
    position: absolute; margin: 5px 28px; padding: 1px 5px; border-radius: 6px; pointer-events: none;
    font: 10px ${FONTS.medium}; color: ${MAP_COLORS.label}; background: ${MAP_COLORS.land};
  }
`;
