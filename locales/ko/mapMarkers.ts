export const mapMarkers = {
  cluster: '장소 {{count}}곳, 확대하기',
};
