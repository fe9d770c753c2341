export const mapMarkers = {
  cluster: '{{count}} places. Zoom in',
};
