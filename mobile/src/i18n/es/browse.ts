export const browse = { subcategory: 'Subcategoría' };
