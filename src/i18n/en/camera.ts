export const camera = {
  "title": "GPS photo",
  "permission": {
    "title": "Camera access is needed",
    "explanation": "Sihadda uses the camera for field photos, documents and QR codes. The pictures stay on your phone.",
    "denied": "Without it Sihadda cannot take photos or scan. Open settings, choose Permissions and allow Camera.",
    "allow": "Allow camera"
  },
  "unavailable": {
    "title": "The camera did not start",
    "message": "Close any other app that is using it, then try again."
  },
  "controls": {
    "shutter": "Take photo",
    "switchCamera": "Switch camera",
    "gallery": "Choose from gallery",
    "zoom": "Zoom {{factor}}",
    "flash": {
      "off": "Flash off",
      "auto": "Flash automatic",
      "on": "Flash on"
    },
    "showGrid": "Show grid",
    "hideGrid": "Hide grid",
    "timerOff": "Timer off",
    "timer": "Timer {{seconds}} seconds",
    "seconds": "{{seconds}} s",
    "stopTimer": "Stop timer",
    "lastPhoto": "Open last photo",
    "saving": "Saving photo",
    "saveTo": "Save to {{title}}",
    "addVillage": "Village, gata",
    "editStamp": "Change village and gata"
  },
  "gps": {
    "searching": "Finding your location…",
    "good": "GPS ±{{metres}} m",
    "weak": "GPS ±{{metres}} m · weak",
    "mocked": "Mock location is on",
    "denied": "Location is not allowed, so photos have no stamp.",
    "approximate": "Allow precise location to stamp where you really are.",
    "disabled": "The phone’s location is off. Switch it on to stamp coordinates.",
    "unavailable": "The phone is not giving a location. Move to open sky.",
    "noFixTitle": "No GPS location yet",
    "noFixMessage": "Wait under open sky for a few seconds, or take the photo with only the date, time and village.",
    "shootAnyway": "Take without coordinates",
    "wait": "Wait"
  },
  "stamp": {
    "village": "Village {{village}}",
    "gata": "Gata {{gata}}",
    "accuracy": "±{{metres}} m",
    "noCoordinates": "No GPS coordinates",
    "mocked": "Mock location, not from GPS",
    "sheetTitle": "Village and gata on the photo",
    "gataLabel": "Gata number (optional)",
    "explanation": "Coordinates and time come from the phone and cannot be typed."
  },
  "photoTitle": "Photo {{dateTime}}",
  "imported_one": "{{count}} photo added, without a stamp",
  "imported_other": "{{count}} photos added, without a stamp",
  "unsaved_one": "{{count}} photo is kept on the phone but is not in its file yet.",
  "unsaved_other": "{{count}} photos are kept on the phone but are not in their file yet.",
  "viewer": {
    "title": "Photo",
    "caption": "Caption",
    "addCaption": "Add a caption",
    "captionHint": "It is searchable, and is printed under the photo in reports.",
    "details": "Details",
    "move": "Move to a work file",
    "readText": "Read text",
    "origin": "Source",
    "origins": {
      "camera": "Taken with Sihadda",
      "imported": "Imported",
      "edited": "Edited copy"
    },
    "takenAt": "Taken",
    "addedAt": "Added",
    "coordinates": "Coordinates",
    "accuracy": "Accuracy",
    "workFile": "Work file",
    "dimensions": "Pixels",
    "size": "Size",
    "copyCoordinates": "Copy coordinates"
  },
  "qr": {
    "title": "QR code",
    "hint": "Hold the QR code inside the frame",
    "torchOn": "Switch on the torch",
    "torchOff": "Switch off the torch",
    "fromPicture": "Read from a picture",
    "resultTitle": "The QR code says",
    "scanAgain": "Scan another",
    "website": "Website",
    "copyTitle": "Copy this text?",
    "copyMessage": "Other apps on this phone can read copied text.",
    "openTitle": "Open this website?",
    "openMessage": "{{host}} will open in your browser. Open it only if you trust it."
  },
  "errors": {
    "captureFailed": "The camera could not take the photo. Please take it again.",
    "imageTooLarge": "This picture is larger than {{maxMegapixels}} megapixels. Choose a smaller one.",
    "qrCodeNotFound": "No QR code was found. Choose a sharper picture that shows the whole code."
  }
} as const;
