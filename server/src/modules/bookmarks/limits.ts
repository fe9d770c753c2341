// The app keeps every bookmark on the phone.
export const MAX_BOOKMARK_COUNT = 20_000;
// More than the 4,000 characters of a Google Maps note, so that an import keeps a note whole.
export const MAX_NOTE_LENGTH = 10_000;
