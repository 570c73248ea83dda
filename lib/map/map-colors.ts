export type MapScheme = 'light' | 'dark';

export type MapColors = {
  water: string;
  land: string;
  builtUpArea: string;
  cityCenter: string;
  border: string;
};

/** The colours of the tiles. Run `npm run build:tiles` after changing one. */
export const mapColors: Record<MapScheme, MapColors> = {
  light: {
    water: '#B9D7EC',
    land: '#F4F2EB',
    builtUpArea: '#EAE5D8',
    cityCenter: '#E1D9C6',
    border: '#A9A3B5',
  },
  dark: {
    water: '#17446C',
    land: '#16222E',
    builtUpArea: '#1D2B3A',
    cityCenter: '#253545',
    border: '#64788F',
  },
};
