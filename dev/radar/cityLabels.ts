/** Labels the largest cities whose names do not overlap. */
import { once } from 'es-toolkit/function';
import { escape } from 'es-toolkit/string';
import * as L from 'leaflet';

import { listMajorCities, type MajorCity } from './majorCities';

const LARGE_CITY_POPULATION = 200_000;
const MAX_CANDIDATE_COUNT = 600;
/** Cities just outside the view compete too, so that a suburb never stands in for its city. */
const VIEW_PADDING_FRACTION = 0.3;

/** The space that a label claims, in points. */
const LABEL_BOX = { characterWidth: 8, marginX: 18, marginY: 22 };

const loadCities = once(listMajorCities);

function getLabelBox(map: L.Map, { name, lat, lon }: MajorCity): L.Bounds {
  const { characterWidth, marginX, marginY } = LABEL_BOX;
  const anchor = map.project([lat, lon]);
  return L.bounds(
    anchor.subtract([marginX, marginY]),
    anchor.add([name.length * characterWidth + marginX, marginY]),
  );
}

function selectLabeledCities(map: L.Map, cities: MajorCity[]): MajorCity[] {
  const bounds = map.getBounds().pad(VIEW_PADDING_FRACTION);
  const candidates = cities.filter(({ lat, lon }) => bounds.contains(L.latLng(lat, lon)));
  const labels: { city: MajorCity; box: L.Bounds }[] = [];
  for (const city of candidates.slice(0, MAX_CANDIDATE_COUNT)) {
    const box = getLabelBox(map, city);
    if (!labels.some((label) => label.box.overlaps(box))) labels.push({ city, box });
  }
  return labels.map(({ city }) => city);
}

function createLabel({ name, lat, lon, population }: MajorCity): L.Marker {
  const icon = L.divIcon({
    html: `<span aria-hidden="true" data-name="${escape(name)}"></span>`,
    className: population >= LARGE_CITY_POPULATION ? 'city-label large' : 'city-label',
    iconSize: undefined,
  });
  return L.marker([lat, lon], { icon, interactive: false, keyboard: false });
}

/** Keeps the labels up to date as `map` moves. Returns a function that removes them. */
export function addCityLabels(map: L.Map): () => void {
  const group = L.layerGroup().addTo(map);

  map.on('moveend', async () => {
    // Offline, the city list cannot be downloaded and the map has no labels.
    const cities = await loadCities().catch(() => []);
    if (!map.hasLayer(group)) return;
    group.clearLayers();
    for (const city of selectLabeledCities(map, cities)) group.addLayer(createLabel(city));
  });
  return () => map.removeLayer(group);
}
