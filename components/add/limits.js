import fieldLimits from '../../api/fieldLimits.json';

export const MAX_PASTE_LENGTH = fieldLimits.PasteInput.text.maxLength;
export const MAX_PHOTO_COUNT = 5;
export const MAX_FILE_MEGABYTES = 10;
