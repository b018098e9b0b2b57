/** The materials of the illustrations, which are the same in light and dark mode. */
export const ARTWORK_COLORS = {
  black: '#000000',
  white: '#FFFFFF',
  beam: '#FFF0C4',
  glow: ['#8C9468', '#5B6545', '#3A432E'],
  glass: '#FFFCF2',
  brass: ['#C9A46A', '#F0DBAE', '#B58E54'],
  wood: ['#80512E', '#B47C4E', '#734626'],
  stem: '#6C7755',
  leaves: ['#76825E', '#9AA683'],
  plinthShaft: ['#94866A', '#E3D6B9', '#DCCEB0', '#B3A484', '#776B53'],
  plinthEdge: ['#B0A283', '#F0E5CB', '#E2D5B7', '#968868'],
  plinthSurface: ['#FFFBEE', '#F0E5CB'],
  plinthFlute: '#5E5238',
  plinthShadow: '#2A2314',
} as const;
