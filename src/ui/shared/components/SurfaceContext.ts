import { createContext } from 'react';

/** True inside a card or a sheet, where controls need `surfaceRaised` to stand out. */
export const SurfaceContext = createContext(false);
