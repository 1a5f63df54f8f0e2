export const settings = {
  title: 'Settings',
  groups: {
    display: 'Language and display',
    account: 'Account and Pro',
    land: 'Land and maps',
    data: 'Security and data',
    app: 'About the app',
  },
  language: 'Language',
  theme: 'Theme',
  themes: {
    system: 'Same as the phone',
    light: 'Light',
    dark: 'Dark',
  },
  textSize: 'Text size',
  textSizes: {
    '0': 'Normal',
    '1': 'Medium',
    '2': 'Large',
    '3': 'Largest',
  },
  district: 'District',
  notChosen: 'Not chosen',
  bigha: 'Bigha value',
  offlineMaps: 'Offline maps',
  offlineMapsHint: 'Satellite imagery and village maps',
  lock: 'App lock',
  lockHint: 'Fingerprint, face or PIN',
  export: 'Export and import',
  exportHint: 'Keep a ZIP copy outside the app',
  storage: 'Storage use',
  profile: {
    title: 'Your details',
    prompt: 'Add your name and halka',
    hint: 'Printed under your reports and diary',
    name: 'Name',
    post: 'Post',
    defaultPost: 'Lekhpal',
    halka: 'Halka',
    tehsil: 'Tehsil',
  },
  about: {
    title: 'About Sihadda',
    version: 'Version {{version}}',
    meaning: 'A sihadda is the boundary stone that a measurement starts from.',
    unofficialTitle: 'Not a government app',
    unofficial:
      'Sihadda is independent and unofficial. The official portals remain the authority for every record.',
    approximateTitle: 'Measurements are approximate',
    approximate: 'A phone’s GPS can be several metres off. A measurement here is not a survey.',
  },
  privacy: {
    title: 'Privacy',
    points: {
      storage: {
        title: 'Your work stays on this phone',
        message:
          'Files, photos and notes leave it only when you send, share, export or back them up. They are left out of the phone’s own cloud backup.',
      },
      tracking: {
        title: 'No advertising or tracking',
        message: 'There is no advertising identifier, analytics or crash reporting.',
      },
      location: {
        title: 'Location only while you use it',
        message:
          'It is read on the map and camera screens, never in the background. A GPS photo carries its coordinates to whoever receives it.',
      },
      text: {
        title: 'Scans are read on the phone',
        message: 'Reading text, QR codes and the PDF tools use no internet.',
      },
      portals: {
        title: 'Portal searches go straight to the portal',
        message:
          'They never pass through our server, and the app does not store your portal passwords. Survey runs also stay between this phone and the portal.',
      },
      account: {
        title: 'An account is optional',
        message:
          'With one, our server keeps your email address, name, phone models, purchases and the employee code of a survey pass, and your shares and backups in encrypted form. It also keeps the keys to backups and to shares sent to a colleague. Deleting the account removes all of this. Only a coded record of the trials you used stays.',
      },
      purchases: {
        title: 'Payments go through your app store',
        message: 'We never see your card or UPI details, only the store’s receipt.',
      },
      imagery: {
        title: 'Online imagery',
        message: 'If an imagery address is set, its provider can see which areas you view.',
      },
    },
  },
  licenses: {
    title: 'Open-source licences',
    intro: 'Sihadda is built with these libraries, fonts and language data.',
  },
} as const;
