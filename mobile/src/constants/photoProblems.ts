export const PHOTO_PROBLEMS = ['notPicture', 'damaged', 'tooLarge'] as const;
export type PhotoProblem = (typeof PHOTO_PROBLEMS)[number];
