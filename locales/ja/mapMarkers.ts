export const mapMarkers = {
  cluster: '{{count}}件のスポット、拡大する',
};
