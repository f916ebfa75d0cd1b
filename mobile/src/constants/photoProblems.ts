/** `interrupted` is a photo that was still being prepared when the app closed. */
export const PHOTO_PROBLEMS = ['notPicture', 'damaged', 'tooLarge', 'interrupted'] as const;
export type PhotoProblem = (typeof PHOTO_PROBLEMS)[number];
