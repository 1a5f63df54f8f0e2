export const documents = {
  footer: {
    notice: 'This is not an official document · Made with the Sihadda app',
    pageLabel: 'Page {page} of {pageCount}',
  },
  pageCount_one: '{{count}} page',
  pageCount_other: '{{count}} pages',
  page: 'Page {{page}}',
  pageOfCount: 'Page {{page}} of {{pageCount}}',
  pageFailed: 'This page could not be shown. Tap to try again.',
  unreadable: 'This file cannot be opened',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  password: {
    title: 'This PDF has a password',
    message: 'Type it to open the file. Sihadda does not keep the password.',
    label: 'Password',
    show: 'Show password',
    hide: 'Hide password',
  },
  viewer: {
    title: 'PDF',
    readText: 'Read text',
    useTool: 'Use a PDF tool',
    saveInWorkFile: 'Save in a work file',
    editReport: 'Edit report',
    addPages: 'Add pages',
  },
  flow: {
    fromWorkFiles: 'From work files',
    fromPhone: 'From the phone',
    fromGallery: 'From the gallery',
    choosePdf: 'Choose a PDF',
    chooseImage: 'Choose pictures',
    working: 'Working on it',
    onDevice: 'Your files stay on this phone.',
    ready: 'Ready',
    name: 'Name',
    shownFile: 'File shown',
    numberedFile: 'File {{number}} ({{size}})',
    fileCount_one: '{{count}} file',
    fileCount_other: '{{count}} files',
    saveTo: 'Save in',
    passOn: 'Use another tool',
    chooseTool: 'Choose a tool',
  },
  errors: {
    workerCrashed:
      'The phone ran out of memory. Close other apps and try again, or use a smaller file.',
    workerUnavailable:
      'The PDF tools did not start. Try again; if it repeats, update “Android System WebView” or iOS.',
    webViewOutdated:
      'PDFs need a newer system component. Update “Android System WebView” in the Play Store, or update iOS.',
    documentFailed: 'This file could not be processed. The original has not changed.',
    pdfEmpty: 'This file is empty. Download it or ask for it again.',
    pdfWrongFormat:
      'This file is not a PDF, whatever its name says. It may be a picture or a web page.',
    pdfTruncated:
      'This PDF is incomplete; its download probably stopped midway. Download it again.',
    pdfDamaged: 'This PDF is damaged and cannot be opened.',
    pdfTooLarge: 'This PDF is larger than the limit of {{maxMegabytes}} MB.',
    pdfOutputTooLarge:
      'The new PDF would be larger than the limit of {{maxMegabytes}} MB. Choose fewer or smaller files.',
    pdfTooManyPages: 'A PDF can have at most {{maxPageCount}} pages.',
    pdfPasswordRequired:
      'A PDF here has a password. Remove it first with the “Remove password” tool.',
    pdfPasswordWrong: 'That password is not right. Check capital and small letters.',
    pdfNotEncrypted: 'This PDF has no password to remove.',
    pageOutOfRange: 'This PDF has only {{pageCount}} pages.',
    imageTooLarge: 'This picture is larger than the limit of {{maxMegapixels}} megapixels.',
    inkNotFound:
      'No signature or seal was found. Photograph it closely, in dark ink on white paper.',
  },
} as const;
