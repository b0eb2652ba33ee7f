export const signoff = {};
