export interface Palette {
  /** From the zenith to the horizon. */
  sky: readonly string[];
  sun: string;
  /** From the farthest layer to the nearest. */
  land: readonly [string, string, string, string, string];
  hasStars?: boolean;
}

export const PALETTES = {
  dawn: {
    sky: ['#7b7db3', '#c9a0ab', '#ffc79e', '#ffb491'],
    sun: '#fff3d6',
    land: ['#dc9b9b', '#a8779a', '#735d8f', '#4a4273', '#2a2a4d'],
  },
  noon: {
    sky: ['#79c4e4', '#bfe4ee', '#f2f9ef'],
    sun: '#ffffff',
    land: ['#acd6d2', '#78b5b0', '#478d8a', '#2b6869', '#17444a'],
  },
  sunset: {
    sky: ['#ee8559', '#fab676', '#ffe6a6'],
    sun: '#fff8de',
    land: ['#eea86f', '#d37d52', '#a8553f', '#7b3b37', '#4f2830'],
  },
  winter: {
    sky: ['#8fb0dc', '#d5dcf0', '#fde6dc'],
    sun: '#fffdf5',
    land: ['#f7f5fc', '#c5d1ec', '#93a9d3', '#5e79a8', '#2d4370'],
  },
  spring: {
    sky: ['#9fd3d6', '#e3efd2', '#fdf0bd'],
    sun: '#fffef0',
    land: ['#c6d9a2', '#97bd84', '#659b6c', '#3f7658', '#234d42'],
  },
  night: {
    sky: ['#0e1638', '#28326b', '#6a5a9b', '#e0948f'],
    sun: '#fdf1cf',
    land: ['#66599a', '#474480', '#313366', '#20244d', '#121633'],
    hasStars: true,
  },
} satisfies Record<string, Palette>;
