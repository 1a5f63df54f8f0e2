export const imageTools = {
  tools: {
    edit: {
      title: 'Crop and adjust',
      description: 'Crop, rotate, and set brightness and contrast',
      action: 'Apply',
      resultName: '{{name}} (edited)',
    },
    resize: {
      title: 'Resize photo',
      description: 'Fit a photo to a portal’s KB or pixel limit',
      action: 'Resize',
      resultName: '{{name}} (resized)',
    },
    markUp: {
      title: 'Mark up',
      description: 'Point things out with a pen, arrows, shapes and text',
      action: 'Apply',
      resultName: '{{name}} (marked)',
    },
    hideDetails: {
      title: 'Hide details',
      description: 'Remove a face, a name or a number from a photo for good',
      action: 'Hide for good',
      resultName: '{{name}} (details hidden)',
    },
    photoSheet: {
      title: 'Photo sheet',
      description: 'Put photos with their captions on A4 pages',
      action: 'Make the PDF',
      resultName: 'Photo sheet',
    },
    beforeAfter: {
      title: 'Before and after',
      description: 'Show two photos of one place in one picture',
      action: 'Combine',
      resultName: 'Before and after',
    },
    batchResize: {
      title: 'Resize many',
      description: 'Fit many photos to one size at once',
      action: 'Resize all',
      resultName: 'Resized photo',
    },
  },
  chooseBeforeAfter: 'Choose the earlier photo, then the later one',
  edit: {
    rotate: 'Rotate',
    reset: 'Reset',
    cropTab: 'Crop',
    lightTab: 'Light',
    cropHint: 'Drag the corners to crop',
    brightness: 'Brightness',
    contrast: 'Contrast',
  },
  markUp: {
    kinds: {
      pen: 'Pen',
      arrow: 'Arrow',
      box: 'Box',
      circle: 'Circle',
      text: 'Text',
    },
    colors: {
      red: 'Red',
      yellow: 'Yellow',
      blue: 'Blue',
      white: 'White',
      black: 'Black',
    },
    dragHint: 'Drag on the photo to draw',
    textHint: 'Tap where the text should go',
    textLabel: 'Text on the photo',
    undo: 'Remove the last mark',
  },
  hideDetails: {
    hint: 'Drag over what must be hidden',
    explanation:
      'The copy keeps nothing under the black boxes, and no hidden location data. Cover the stamp too if the place is private.',
    done: 'The covered parts and the hidden location data are gone from this copy. The original has not changed.',
  },
  resize: {
    modes: {
      kilobytes: 'By KB',
      pixels: 'By pixels',
    },
    maxSize: 'Largest size allowed',
    width: 'Width',
    height: 'Height',
    longEdge: 'Longer side',
    pixelUnit: 'px',
    keepProportions: 'Keep proportions',
    exactSize: 'Any width and height',
    paddingHint: 'The photo is never stretched: spare space is filled with white.',
    rangeError: 'Enter a whole number from {{min}} to {{max}}',
    resultSize: '{{width}} × {{height}} pixels, {{size}} (it was {{originalSize}})',
    unchanged: 'This photo already fits, so it has been left as it is.',
  },
  photoSheet: {
    heading: 'Heading',
    defaultHeading: 'Site photographs',
    photosPerPage: 'Photos on a page',
    caption: 'Caption of photo {{number}}',
  },
  beforeAfter: {
    before: 'Before',
    after: 'After',
    firstLabel: 'First photo’s label',
    secondLabel: 'Second photo’s label',
    layouts: {
      sideBySide: 'Side by side',
      stacked: 'Stacked',
    },
  },
  errors: {
    imageTargetTooSmall:
      'The photo cannot be made that small. The smallest size reached is {{smallestKb}} KB.',
  },
} as const;
