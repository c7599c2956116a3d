// The directions that imports may take, as zones for ESLint's import/no-restricted-paths.
import { existsSync, readdirSync } from 'node:fs';

const APP = 'apps/mobile';
const SERVER = 'apps/server/src';

/** From the top. A module may import its own layer and those below; what must go upward is an event. */
const SERVER_LAYERS = [
  ['sample', 'transfer', 'dashboard', 'activity', 'careers', 'search'],
  ['automations'],
  ['tasks'],
  ['interviews', 'notes', 'postings'],
  ['messages', 'templates'],
  ['notifications'],
  ['scoring', 'batches'],
  ['candidates'],
  ['jobs', 'stages', 'tags', 'files'],
  ['accounts'],
  ['members'],
];

function foldersIn(parent) {
  const folder = new URL(`../${parent}`, import.meta.url);
  const entries = existsSync(folder) ? readdirSync(folder, { withFileTypes: true }) : [];
  return entries.filter((entry) => entry.isDirectory() && entry.name !== '__tests__').map(({ name }) => name);
}

const moduleFolder = (name) => `${SERVER}/modules/${name}`;

const serverZones = [
  {
    target: ['platform', 'db', 'adapters'].map((name) => `${SERVER}/${name}`),
    from: `${SERVER}/modules`,
    message: 'platform, db and adapters import no module.',
  },
  ...SERVER_LAYERS.slice(1).map((layer, index) => ({
    target: layer.map(moduleFolder),
    from: SERVER_LAYERS.slice(0, index + 1)
      .flat()
      .map(moduleFolder),
    message: 'A module imports only its own layer and those below. Raise an event instead.',
  })),
  ...foldersIn(`${SERVER}/modules`)
    .filter((name) => !SERVER_LAYERS.flat().includes(name))
    .map((name) => ({
      target: moduleFolder(name),
      from: SERVER,
      message: `Give the module "${name}" a layer in scripts/importRules.mjs.`,
    })),
];

const appZones = [
  { target: `${APP}/src`, from: `${APP}/app`, message: 'Nothing imports a route.' },
  ...foldersIn(`${APP}/src/features`).map((name) => ({
    target: `${APP}/src/features/${name}`,
    from: `${APP}/src/features`,
    except: [name],
    message: 'No feature imports another. Move the shared part to src/subjects, or link by a route.',
  })),
  { target: `${APP}/src/subjects`, from: `${APP}/src/features`, message: 'Subjects import no feature.' },
  {
    target: foldersIn(`${APP}/src`)
      .filter((name) => name !== 'features' && name !== 'subjects')
      .map((name) => `${APP}/src/${name}`),
    from: [`${APP}/src/features`, `${APP}/src/subjects`],
    message: 'Imports go from routes to features to subjects to the rest, never back.',
  },
];

export const importZones = [
  ...serverZones,
  ...appZones,
  { target: 'packages', from: 'apps', message: 'Packages import no app.' },
  { target: APP, from: 'apps/server', message: 'The app knows the server only through the contract.' },
];
