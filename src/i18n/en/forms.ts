export const forms = {
  "documentLanguage": "Language of the PDF",
  "clearField": "Clear {{label}}",
  "saveStatus": {
    "idle": "Saved as you type",
    "pending": "Saving…",
    "success": "Saved",
    "error": "Not saved"
  },
  "saveFailed": "Your latest changes are not saved yet.",
  "issues": {
    "notNumber": "Type a number only, such as 12 or 0.25",
    "notInteger": "Type a whole number",
    "abovePercent": "It cannot be more than 100",
    "aboveMaximum": "It cannot be more than the area above"
  },
  "rows": {
    "numbered": "Row {{number}}",
    "correct": "Correct",
    "delete": "Delete row",
    "deleted": "Row deleted",
    "duplicate": "Duplicate row",
    "menu": "{{title}}: paste or export",
    "addSuggested": "Add {{name}}",
    "takeSignature": "Take signature",
    "showMore_one": "Show {{count}} more row",
    "showMore_other": "Show {{count}} more rows"
  },
  "paste": {
    "title": "Paste a list",
    "description": "Many rows at once, from Excel or a message",
    "columnOrder": "One entry a line, separated by commas or tabs, in this order: {{columns}}",
    "fromClipboard": "Paste the copied list",
    "field": "List",
    "firstRow": "The first row reads as",
    "addNone": "Add rows",
    "add_one": "Add {{count}} row",
    "add_other": "Add {{count}} rows"
  },
  "csv": {
    "title": "Send as CSV",
    "description": "Opens in Excel, with the totals"
  },
  "attachments": {
    "photo": "Photo {{number}}",
    "caption": "Caption",
    "captionHint": "Printed under the photo in reports",
    "remove": "Remove",
    "removeNamed": "Remove {{title}}",
    "takePhoto": "Take photo",
    "choosePhoto": "Choose photo"
  },
  "errors": {
    "pasteEmpty": "There are no rows in this text.",
    "pasteUnreadable": "A quotation mark (\") is not closed. Remove it and try again.",
    "pasteTooManyColumns": "Row {{rowNumber}} has more than {{columnCount}} values. Remove the extra column or comma.",
    "pasteUnknownColumn": "This table has no column “{{label}}”. Rename or remove it.",
    "tooManyRows": "A table holds up to {{maxRowCount}} rows. Put the rest in a second report."
  }
} as const;
