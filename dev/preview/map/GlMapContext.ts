import type { Map as GlMap } from 'maplibre-gl';
import { createContext } from 'react';

export const GlMapContext = createContext<GlMap | null>(null);
