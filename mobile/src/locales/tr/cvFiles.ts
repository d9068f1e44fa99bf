export const cvFiles = {};
