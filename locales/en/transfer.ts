export const transfer = {
  title: 'Import and export',
  import: {
    title: 'Bring your saved places',
    message: 'They become private want-to-go pins.',
    choose: 'Choose a file',
    tooLarge: 'Choose a file of up to 30 MB.',
  },
  sources: {
    takeout: {
      name: 'Google Maps',
      steps:
        'In Google Takeout, export “Saved” or “Maps (your places)”, unzip it and choose a CSV or JSON file.',
    },
    myMaps: {
      name: 'Google My Maps',
      steps: 'Export the map as KML or KMZ.',
    },
    other: {
      name: 'Mapstr and other apps',
      steps: 'Export as GeoJSON or GPX.',
    },
  },
  recent: 'Recent imports',
  export: {
    title: 'Export your map',
    geojson: {
      label: 'Export as GeoJSON',
      description: 'Visited and want-to-go places, with notes',
    },
    kml: {
      label: 'Export as KML',
      description: 'For Google My Maps and Google Earth',
    },
    preparing: 'Preparing the file…',
  },
  progress: {
    title: 'Finding your places…',
    count: '{{processedCount}} of {{rowCount}}',
  },
  result: {
    imported: '{{importedCount}} imported',
    unresolved_one: '{{importedCount}} imported, {{unresolvedCount}} needs a location',
    unresolved_other: '{{importedCount}} imported, {{unresolvedCount}} need a location',
    nothingNew: 'Nothing new to add',
    saved: 'They’re on your map as Want to go.',
    another: 'Import another file',
    duplicates: '{{duplicateCount}} already on your map',
    failed:
      'The import stopped because your want-to-go list is full. Remove some places and import the file again.',
    showMap: 'Open my map',
  },
  row: {
    find: 'Find',
    skip: 'Skip {{name}}',
    unnamed: 'Row {{rowNumber}}',
  },
  reasons: {
    no_location: 'No exact location',
    no_name: 'A pin with no name',
    several_matches: 'Several places nearby have this name',
  },
};
