import { readdirSync } from 'node:fs';

const SOURCE_DIRECTORY = new URL('../../src/', import.meta.url);

// A layer imports only itself and the layers after it.
const LAYERS = [
  ['app'],
  ['navigation'],
  ['features'],
  ['modules'],
  ['api', 'components', 'hooks', 'database', 'imaging', 'theme', 'i18n', 'config'],
  ['domain', 'ports'],
].map(names => names.map(name => `./src/${name}`));

function listDirectories(relativePath) {
  return readdirSync(new URL(relativePath, SOURCE_DIRECTORY), { withFileTypes: true })
    .filter(entry => entry.isDirectory())
    .map(entry => entry.name);
}

const upwardImportZones = LAYERS.flatMap((layer, layerIndex) =>
  LAYERS.slice(0, layerIndex)
    .flat()
    .map(upperDirectory => ({
      target: layer,
      from: upperDirectory,
      except: upperDirectory === './src/navigation' ? ['./types.ts'] : [],
      message: 'Imports point down: app, navigation, features, modules, shared code, domain.',
    })),
);

const featureZones = listDirectories('features/').map(featureName => ({
  target: `./src/features/${featureName}`,
  from: './src/features',
  except: [`./${featureName}`],
  message: 'A feature never imports another feature. Move the shared code to src/modules.',
}));

export const layerZones = [
  ...upwardImportZones,
  ...featureZones,
  { target: LAYERS.flat(), from: './src/adapters', message: 'Get adapters from usePorts().' },
  { target: './contracts', from: './src', message: 'Contracts depend on no application code.' },
  {
    target: [
      './index.js',
      './src',
      './contracts',
      './document-worker',
      './functions',
      './portal-scripts',
      './share-viewer',
    ],
    from: ['./dev', './test'],
    message: 'Shipped code never imports dev/ or test/.',
  },
];
