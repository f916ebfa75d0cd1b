/** `interrupted` is a photo that could not be recovered after the app closed. */
export const PHOTO_PROBLEMS = ['notPicture', 'damaged', 'tooLarge', 'interrupted'] as const;
export type PhotoProblem = (typeof PHOTO_PROBLEMS)[number];
