/** Compares the real stores with a plain array under random sequences of user actions. */
import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { CITIES, createSavedPlace } from '../../support/cities';
import { createDevice } from '../../support/testApp';

const cities = Array.from({ length: 24 }, (_, index) => ({
  ...CITIES.paris,
  name: `City ${index}`,
  lat: index,
}));

const actionArbitrary = fc.record({
  type: fc.constantFrom('star', 'star', 'open', 'delete', 'undo', 'move', 'select', 'restart'),
  index: fc.nat(cities.length - 1),
  toIndex: fc.nat(cities.length - 1),
});

function insertName(model, name, index) {
  if (model.names.length < 20 && !model.names.includes(name)) model.names.splice(index, 0, name);
}

function updateModel(model, { type, index, toIndex }) {
  const { names, removals } = model;
  if (type === 'star') insertName(model, cities[index].name, names.length);
  if (type === 'delete' && index < names.length) removals.push([names.splice(index, 1)[0], index]);
  if (type === 'undo' && removals.length > 0) insertName(model, ...removals.pop());
  if (type === 'move' && Math.max(index, toIndex) < names.length) {
    names.splice(toIndex, 0, ...names.splice(index, 1));
  }
  if (type === 'restart') model.removals = [];
}

function updateApp(app, { type, index, toIndex }) {
  const id = app.getStarredIds()[index] ?? 'missing';
  if (type === 'star') app.actions.starCity(cities[index]);
  if (type === 'open') app.actions.openCity(cities[index]);
  if (type === 'delete') app.actions.removePlace(id);
  if (type === 'undo') app.actions.undoRemoval();
  if (type === 'move') app.actions.movePlace(index, toIndex);
  if (type === 'select') app.actions.selectPlace(id);
}

async function runActions(initialCount, actions) {
  const places = cities
    .slice(0, initialCount)
    .map((city) => createSavedPlace(city, `id-${city.lat}`));
  const device = await createDevice({ places });
  // In the background nothing is fetched, which keeps the runs quick.
  device.foreground.set(false);
  const model = { names: places.map(({ name }) => name), removals: [] };
  let app = await device.launchApp();

  for (const action of actions) {
    updateModel(model, action);
    if (action.type === 'restart') app = await device.launchApp();
    else updateApp(app, action);

    const { starred, temporary, selectedId } = app.getList();
    const ids = ['current', ...app.getStarredIds(), temporary?.id];
    expect(starred.map(({ name }) => name)).toEqual(model.names);
    expect(new Set(ids).size).toBe(ids.length);
    expect(ids).toContain(selectedId);
  }
  device.closeApp();
}

it('never loses, doubles or misorders a place, exceeds 20, or selects a missing one', async () => {
  const actionsArbitrary = fc.array(actionArbitrary, { maxLength: 60, size: 'max' });
  await fc.assert(fc.asyncProperty(fc.nat(20), actionsArbitrary, runActions), {
    seed: 20260512,
    numRuns: 150,
  });
});
