export const scanner = {
  title: 'Scan',
  pageNumber: 'Page {{pageNumber}}',
  capture: {
    hint: 'Lay the page on a darker surface, with all four corners in view.',
    nextHint: 'Take the next page, or tap the tick to finish.',
    picturesSkipped: 'Left out, because it is damaged or not a picture: {{names}}',
    retakeTitle: 'Retake page',
    gallery: 'Choose from gallery',
    review_one: 'Review {{count}} page',
    review_other: 'Review {{count}} pages',
  },
  unfinished: {
    title: 'A scan is unfinished',
    message_one: 'It has {{count}} page that is not saved as a PDF yet.',
    message_other: 'It has {{count}} pages that are not saved as a PDF yet.',
    resume: 'Continue this scan',
    startNew: 'Discard it and start a new one',
  },
  discard: {
    action: 'Discard this scan',
    title: 'Discard this scan?',
    message: 'The pages that are not saved yet will be deleted.',
  },
  filters: {
    colour: 'Clean',
    grey: 'Grey',
    blackAndWhite: 'B & W',
    original: 'Original',
  },
  review: {
    position: 'Page {{pageNumber}} of {{pageCount}}',
    picture: 'Preview of page {{pageNumber}}',
    emptyTitle: 'No pages yet',
    noEdges: 'The page’s edges were not found, so the whole photo is used. Tap Crop to set them.',
    addPage: 'Add page',
    crop: 'Crop',
    rotate: 'Rotate',
    retake: 'Retake',
    reorder: 'Order',
    deleted: 'Page {{pageNumber}} deleted',
    filterAll: 'Use “{{filter}}” on every page',
  },
  crop: {
    title: 'Crop',
    hint: 'Drag each circle to a corner of the page',
    detected: 'Automatic',
    wholePhoto: 'Whole photo',
    corners: {
      topLeft: 'Top left corner',
      topRight: 'Top right corner',
      bottomRight: 'Bottom right corner',
      bottomLeft: 'Bottom left corner',
    },
    nudges: {
      left: 'Move left',
      right: 'Move right',
      up: 'Move up',
      down: 'Move down',
    },
  },
  reorder: {
    title: 'Page order',
    hint: 'Drag a page by the dots on its right',
    handle: 'Move page {{pageNumber}}',
  },
  sizes: {
    original: {
      label: 'Original',
      description: 'Full detail, for printing. Up to about 1 MB a page.',
    },
    medium: {
      label: 'Medium',
      description: 'Clear to read and quick to send. About 100 KB a page.',
    },
    target: {
      label: 'Target KB',
      description:
        'The best quality within a portal’s limit. A tight limit turns text pages black and white.',
    },
  },
  save: {
    title: 'Save scan',
    action: 'Save PDF',
    name: 'Name',
    defaultTitle: 'Scan {{time}}',
    addingTo: 'The pages are added to',
    size: 'PDF size',
    target: 'At most',
    targetInvalid: 'Type a whole number from {{min}} to {{max}}.',
    recognitionNote:
      'You can send the PDF at once. Its text is then read on this phone, so that search finds it.',
    tooLargeTitle: 'It does not fit in {{target}}',
    tooLargeMessage:
      'The smallest size reached is {{size}}. Choose a larger limit, or scan fewer pages at a time.',
    saveAnyway: 'Save at this size',
    changeSize: 'Change',
    saved: 'Scan saved · {{size}}',
  },
  queue: {
    progress: 'Reading text: page {{pageNumber}} of {{pageCount}}',
    failed: '“{{title}}” is saved, but its text was not read',
    skip: 'Skip',
  },
  readText: {
    title: 'Read text',
    introduction:
      'Reads printed Hindi and English on this phone, with no internet. Handwriting is not read.',
    sources: {
      pdf: 'A PDF',
      image: 'A picture',
    },
    start: 'Start reading',
    emptyTitle: 'No text found',
    emptyMessage:
      'Try a sharper picture of a printed page, in good light. This did not count as one of today’s uses.',
    checkFigures: 'Check names and figures against the original.',
    saveNote: 'Save as note',
    noteSaved: 'Note saved',
    searchableCopy: 'Make a searchable PDF',
  },
  errors: {
    scanPageUnreadable: 'The photo of page {{pageNumber}} is damaged. Retake or delete that page.',
  },
} as const;
