import {createContext, useContext} from 'react';
import {surfaces, type SurfaceColors, type SurfaceName} from '../../theme';

/** Set by each container, so that the text and controls inside it choose legible colours. */
export const SurfaceContext = createContext<SurfaceName>('page');

export const useSurfaceColors = (): SurfaceColors =>
  surfaces[useContext(SurfaceContext)];
