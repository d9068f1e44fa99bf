export const cvEditor = {};
