export const records = {
  "portals": {
    "bhulekh": "UP Bhulekh",
    "khasra": "e-Khasra",
    "bhuNaksha": "BhuNaksha",
    "revenueCourts": "Revenue courts",
    "districtCourts": "District courts (eCourts)",
    "highCourtAllahabad": "High Court, Allahabad",
    "highCourtLucknow": "High Court, Lucknow bench",
    "circleRates": "Circle rates (IGRSUP)",
    "bhulekhLogin": "Bhulekh staff login",
    "ansh": "Ansh correction",
    "eKhasraLogin": "e-Khasra staff login",
    "rccms": "RCCMS lekhpal dashboard",
    "cropSurvey": "AgriStack crop survey",
    "varasat": "Varasat status",
    "igrs": "Jansunwai (IGRS)",
    "eDistrict": "eDistrict",
    "boardOfRevenue": "Board of Revenue",
    "farmerRegistry": "Farmer registry",
    "pmKisan": "PM-KISAN",
    "svamitva": "SVAMITVA",
    "relief": "Relief Commissioner",
    "weather": "Weather warnings (IMD)",
    "disasterAlerts": "Disaster alerts (Sachet)"
  },
  "village": {
    "label": "Village",
    "mine": "My villages",
    "add": "Add a village",
    "district": "District",
    "tehsil": "Tehsil",
    "change": "Change",
    "findDistrict": "Find the district",
    "findTehsil": "Find the tehsil",
    "findVillage": "Village name in Hindi, or code",
    "noMatches": "Nothing matches. Try fewer letters.",
    "narrowSearch": "Type a name to see the rest.",
    "refresh": "Update the list from the portal",
    "loading": "Getting the list from BhuNaksha. It stays on this phone for next time.",
    "code": "Village code",
    "required": "Choose a village."
  },
  "browser": {
    "retry": "Try again",
    "openInBrowser": "Open in browser",
    "backToPortal": "Back to the portal",
    "previousPage": "Previous page",
    "reload": "Reload",
    "menu": "Page options",
    "loading": "Loading the page",
    "external": {
      "title": "Leave the app?",
      "message": "{{address}} is not one of the listed official portals. It will open in another app.",
      "confirm": "Open"
    },
    "failures": {
      "offline": {
        "title": "No connection",
        "message": "Portals need the internet. Saved records, measuring and the camera still work."
      },
      "network": {
        "title": "The portal is not responding",
        "message": "{{host}} could not be reached. It may be busy, or the signal may be weak."
      },
      "server": {
        "title": "The portal has a problem",
        "message": "{{host}} answered with an error. Try again in a few minutes."
      },
      "crash": {
        "title": "The page stopped",
        "message": "The phone ran short of memory. Close other apps and try again."
      },
      "certificate": {
        "title": "The connection is not secure",
        "message": "The certificate of {{host}} is not valid, so the page was not opened. Check the date on this phone."
      },
      "unlistedHost": {
        "title": "This is not a listed portal",
        "message": "The page moved to {{host}}, so it was stopped."
      }
    },
    "zoomIn": "Zoom in",
    "zoomOut": "Zoom out",
    "desktopLayout": "Desktop layout",
    "phoneLayout": "Phone layout",
    "notices": {
      "offline": "No connection. You can still save the page that is open.",
      "payment": "You are on {{host}}, outside the portal. Pay only if you recognise it.",
      "slow": "The portal is slow. The first time can take over a minute."
    }
  },
  "errors": {
    "portalOffline": "No connection. Portals need the internet.",
    "portalUnavailable": "The portal is not responding. Try again in a few minutes.",
    "portalPageChanged": "The portal moved to another page. Try again.",
    "portalScriptFailed": "The portal did not answer as expected. Try again later.",
    "portalLinkUnsupported": "No app on this phone can open that link.",
    "portalFileNotPdf": "Only a PDF can be saved here. For this file, use “Open in browser”.",
    "portalFileTooLarge": "This PDF is too large to save. Use “Open in browser”.",
    "portalDownloadFailed": "The download failed. Try again, or use “Open in browser”.",
    "portalUploadTooLarge": "A file can be up to {{limit}} MB. Make it smaller with the tools first.",
    "portalPageEmpty": "The page has nothing to save yet.",
    "portalPrintFailed": "The PDF could not be made. Try again."
  },
  "title": "Records",
  "subtitle": "Straight from the official portals",
  "unofficial": "Sihadda is not a government app. Searches go from this phone straight to the portals, whose records are the authoritative ones.",
  "villageMap": "Village map",
  "circleRates": "Circle rates",
  "search": "Search the portal",
  "searchBy": "Search by",
  "groups": {
    "land": "Land record portals",
    "courts": "Courts",
    "weather": "Weather warnings",
    "staff": "Staff logins",
    "applications": "Applications and complaints",
    "others": "Other state and central portals"
  },
  "kinds": {
    "khatauni": {
      "title": "Khatauni",
      "hint": "The app fills in Bhulekh while you watch. If a captcha appears, you type it."
    },
    "dispute": {
      "title": "Dispute check",
      "hint": "Bhulekh shows whether the gata has a case in a revenue court. Civil courts are not covered."
    },
    "r6": {
      "title": "R-6 register",
      "hint": "Bhulekh opens with these details at hand for you to copy."
    },
    "khasra": {
      "title": "Khasra and crop",
      "hint": "e-Khasra opens with these details at hand for you to copy."
    },
    "certified": {
      "title": "Certified Khatauni",
      "hint": "You sign in and pay on Bhulekh itself. The copy that you download is kept unchanged."
    },
    "case": {
      "title": "Case status"
    }
  },
  "searchFields": {
    "gata": {
      "name": "Gata",
      "label": "Gata (khasra) number",
      "placeholder": "For example 16/1",
      "invalid": "Type a gata number. It starts with a digit."
    },
    "khata": {
      "name": "Khata",
      "label": "Khata number",
      "placeholder": "For example 142",
      "invalid": "Type a khata number of up to 5 digits."
    },
    "holder": {
      "name": "Holder",
      "label": "Holder's name",
      "placeholder": "In Hindi; the first letters are enough",
      "invalid": "Type a name."
    }
  },
  "case": {
    "court": "Court",
    "number": "Case number",
    "unusual": "Check the number. You can still search.",
    "addHearing": "Add hearing",
    "hearingTitle": "Case {{caseNumber}}",
    "open": "See the case on the portal",
    "courts": {
      "revenueCourts": {
        "label": "Computerised case number",
        "shape": "A letter and about 15 digits, such as T202611270101234."
      },
      "districtCourts": {
        "label": "CNR number",
        "shape": "4 letters and 12 digits, such as UPGB010012342026."
      },
      "highCourtAllahabad": {
        "label": "Type/number/year",
        "shape": "The case type, number and year, such as WRIC/1234/2026."
      },
      "highCourtLucknow": {
        "label": "Type/number/year",
        "shape": "The case type, number and year, such as WRIC/1234/2026."
      }
    }
  },
  "application": {
    "open": "Check on the portal",
    "number": "Application number",
    "recordStatus": "Record status",
    "statusRecorded": "Status recorded"
  },
  "recent": {
    "title": "Recent lookups",
    "clear": "Clear"
  },
  "saved": {
    "title": "Saved records",
    "empty": "Press “Save as PDF” on any result. It stays here with its source and time, and opens without the internet.",
    "more": "Show more"
  },
  "assist": {
    "stop": "Stop",
    "copy": "Copy {{label}}: {{value}}",
    "copied": "Copied: {{value}}",
    "steps": {
      "portal": "Opening the portal…",
      "district": "Choosing the district…",
      "tehsil": "Choosing the tehsil…",
      "village": "Choosing the village…",
      "search": "Typing your search…",
      "result": "Opening the result…"
    },
    "blockers": {
      "captcha": "Type the captcha on the page",
      "message": "Read and close the portal's notice"
    },
    "outcomes": {
      "resultShown": "Check the details on the portal's page before you save it.",
      "chooseRow": "Choose your row on the page, then press the button under the list.",
      "enterCaptcha": "The number is filled in. Type the captcha and search on the page.",
      "portalMessage": "The portal answered with a message. Read it on the page.",
      "manual": "Continue on the page. Press a detail to copy it.",
      "stopped": "The page is not as the app expected. Continue by hand; press a detail to copy it."
    },
    "disputeNote": "This covers revenue courts only, not civil courts.",
    "r6Note": "Open the R-6 register from the menu of Bhulekh. Press a detail to copy it.",
    "certifiedNote": "Sign in with your mobile number, then pay and download. Press a detail to copy it."
  },
  "save": {
    "action": "Save as PDF",
    "downloading": "Downloading…",
    "downloadTitle": "Save the portal's PDF",
    "name": "Name",
    "done": "Record saved",
    "open": "Open",
    "captureHint": "Every page will carry the portal, its address, your search and the time.",
    "downloadHint": "The file is kept exactly as the portal gave it, so a digital signature stays valid."
  },
  "stamp": {
    "source": "Source: {{portal}} · Fetched {{time}}",
    "query": "Searched for: {{query}}",
    "notice": "A copy of the portal's page, saved with the Sihadda app. This is not a certified copy.",
    "original": "the portal's own file, unchanged",
    "capture": "a copy of the page"
  },
  "upload": {
    "title": "Attach a file",
    "fromWorkFile": "From a work file",
    "fromPhone": "From the phone",
    "done": "Attached: {{name}}"
  }
} as const;
