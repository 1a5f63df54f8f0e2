export const villageMaps = {
  title: 'Village maps',
  disclaimer:
    'Maps come from BhuNaksha and can lie tens of metres off the imagery. They do not settle a boundary.',
  download: {
    start: 'Download the map',
    again: 'Download again',
    running: 'Downloading the map of {{name}}',
    connecting: 'Connecting to BhuNaksha…',
    progress: 'Part {{partNumber}} of {{partCount}}. Keep this screen open.',
    setsVillage: 'The work file’s village will be set to {{name}}.',
    stopTitle: 'Stop the download?',
    stopMessage: 'The parts downloaded so far will not be kept.',
    stop: 'Stop',
    keepGoing: 'Keep downloading',
  },
  saved: {
    title: 'On this phone',
    empty: 'No village map yet',
    emptyHint: 'Download a village’s map once. It then opens without a network, in Measure too.',
  },
  viewer: { measure: 'Measure on this map', adjust: 'Adjust or delete the map' },
  search: {
    label: 'Gata number',
    find: 'Find',
    hint: 'Type a number, or tap a plot on the map.',
    gata: 'Gata {{number}}',
    found: 'Gata {{number}} lies inside the red box. The box is not its boundary.',
    offline: 'No connection. Without one, only gatas that you found earlier can be searched.',
  },
  kmz: {
    title: 'Export KMZ',
    hint: 'The whole village map as one file, which opens in Google Earth.',
    offsetHint: 'The map is exported at the position that you moved it to.',
    send: 'Send KMZ',
    description:
      'Village {{villageCode}}. Downloaded from BhuNaksha (upbhunaksha.gov.in) on {{date}} with Sihadda. Not an official copy.',
  },
  readiness: {
    title: 'Before a visit',
    khatauni: 'Khatauni',
    villageMap: 'Village map',
    imagery: 'Satellite imagery',
    fetch: 'Get',
    savedOn: 'On this phone, from {{date}}',
    saved: 'On this phone',
    missing: 'Not on this phone',
    partial: 'Only part of the village is on this phone',
    ambiguous: 'Several of your villages have this name. Check which map you have.',
    needsMap: 'Get the village map first, to know the area',
  },
  errors: {
    villageNotDigitised:
      'BhuNaksha has no map of this village yet. You can add a photo of the paper shajra under Offline maps.',
    villageSheetBlank:
      'BhuNaksha sent a blank picture for this village, so nothing was saved. Try again later.',
    villageSheetUnplaced:
      'BhuNaksha does not say where this village’s map lies on the ground, so it cannot be shown.',
    gataNumberInvalid: 'Type a gata number, such as 214.',
    gataNotOnSheet: 'Gata {{number}} is not on this map. Check the number.',
    noGataAtPosition: 'This village has no gata at that spot.',
  },
} as const;
